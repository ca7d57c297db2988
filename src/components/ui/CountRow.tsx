import { StyleSheet, View } from 'react-native';

import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { sizes } from '../../theme';
import { formatNumber } from '../../utils/formatting';

/** Renders labelled counts in columns of equal width. */
export function CountRow({ counts }: { counts: { label: string; value: number; onPress?(): void }[] }) {
  return (
    <Row style={styles.row}>
      {counts.map(({ label, value, onPress }) => {
        const Container = onPress ? Touchable : View;
        return (
          <Container key={label} accessible style={styles.count} {...(onPress && { onPress })}>
            <Text variant="heading" color={value > 0 ? 'primary' : 'neutral'} style={styles.text}>
              {formatNumber(value)}
            </Text>
            <Text variant="caption" color="neutral" style={styles.text}>
              {label}
            </Text>
          </Container>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  count: { flex: 1, minHeight: sizes.touchTarget },
  text: { textAlign: 'center' },
});
