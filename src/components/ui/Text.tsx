import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, type TextVariant, typography, useTheme } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...textProps }: TextProps) {
  const { colors } = useTheme();
  return <NativeText style={[typography[variant], { color: colors[color] }, style]} {...textProps} />;
}
