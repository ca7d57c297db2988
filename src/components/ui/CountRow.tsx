import { StyleSheet } from 'react-native';

import { Column, Row } from './Stack';
import { Text } from './Text';
import { formatNumber } from '../../utils/formatting';

/** Renders labelled counts in columns of equal width. */
export function CountRow({ counts }: { counts: { label: string; value: number }[] }) {
  return (
    <Row style={styles.row}>
      {counts.map(({ label, value }) => (
        <Column key={label} fill accessible>
          <Text variant="heading" color={value > 0 ? 'primary' : 'neutral'} style={styles.text}>
            {formatNumber(value)}
          </Text>
          <Text variant="caption" color="neutral" style={styles.text}>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  text: { textAlign: 'center' },
});
