import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Renders `value` beside `label`, or on a new line if it does not fit, so that a number is not split. */
export function LabelledValue({ label, value }: { label: string; value?: string | null }) {
  return value ? (
    <Row accessible style={styles.row}>
      <Text variant="small" color="neutral" style={styles.text}>
        {label}:
      </Text>
      <Text selectable variant="smallStrong" style={styles.text}>
        {value}
      </Text>
    </Row>
  ) : null;
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', columnGap: spacing.xs },
  text: { flexShrink: 1 },
});
