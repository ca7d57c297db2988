import { useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import type { ColorName } from '../../theme';
import { TypographyContext } from '../../theme/typography';

const ICON_SIZE = 16;

interface IconLabelProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

/** Renders `label` with an icon that is centred on its first line. */
export function IconLabel({ icon, label, color = 'neutral' }: IconLabelProps) {
  const { lineHeight = ICON_SIZE } = useContext(TypographyContext).small;
  const marginTop = (lineHeight * useWindowDimensions().fontScale - ICON_SIZE) / 2;
  return (
    <Row style={styles.row}>
      <Icon name={icon} size={ICON_SIZE} color={color} style={{ marginTop }} />
      <Text variant="small" color={color} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: 6, flexShrink: 1 },
  label: { flexShrink: 1 },
});
