import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { radii, sizes, type Tone, useTheme } from '../../theme';

interface TintedCircleProps {
  tone: Tone;
  size: number;
  children: ReactNode;
}

export function TintedCircle({ tone, size, children }: TintedCircleProps) {
  const { tints } = useTheme();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: tints[tone] }]}>
      {children}
    </View>
  );
}

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'primary', size = sizes.touchTarget }: IconCircleProps) {
  return (
    <TintedCircle tone={tone} size={size}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={tone} />
    </TintedCircle>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
});
