import { useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, useWindowDimensions } from 'react-native';

import { type ColorName, type TextVariant, useTheme } from '../../theme';
import { TypographyContext } from '../../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

/** Gives enlarged text more lines, so that it truncates no earlier. Text with a capped scale keeps its limit. */
function scaleLineLimit(
  { numberOfLines, maxFontSizeMultiplier }: NativeTextProps,
  fontScale: number,
): number | undefined {
  if (!numberOfLines || maxFontSizeMultiplier) {
    return numberOfLines;
  }
  return Math.ceil(numberOfLines * Math.max(1, fontScale));
}

export function Text({ variant = 'body', color = 'text', style, ...textProps }: TextProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const typography = useContext(TypographyContext);
  return (
    <NativeText
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
      numberOfLines={scaleLineLimit(textProps, fontScale)}
    />
  );
}
