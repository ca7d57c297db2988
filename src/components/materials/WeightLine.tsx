import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface WeightLineProps {
  label: string;
  weightText: string;
  isTotal?: boolean;
  color?: ColorName;
}

/** Renders one line of a statement of weights. */
export function WeightLine({ label, weightText, isTotal, color }: WeightLineProps) {
  return (
    <Row accessible aria-label={`${label}: ${weightText}`} gap="md">
      <Text
        variant={isTotal ? 'bodyStrong' : 'small'}
        color={isTotal ? 'text' : 'neutral'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text variant={isTotal ? 'bodyStrong' : 'smallStrong'} color={color}>
        {weightText}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
