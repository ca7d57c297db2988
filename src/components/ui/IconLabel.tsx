import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import type { ColorName } from '../../theme';

interface IconLabelProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function IconLabel({ icon, label, color = 'neutral' }: IconLabelProps) {
  return (
    <Row style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="small" color={color} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, flexShrink: 1 },
  label: { flexShrink: 1 },
});
