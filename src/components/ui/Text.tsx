import { useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, type TextVariant, useTheme } from '../../theme';
import { TypographyContext } from '../../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...textProps }: TextProps) {
  const { colors } = useTheme();
  const typography = useContext(TypographyContext);
  return <NativeText style={[typography[variant], { color: colors[color] }, style]} {...textProps} />;
}
