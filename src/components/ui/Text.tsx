import { useContext } from 'react';
import { PixelRatio, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, type TextVariant, useTheme } from '../../theme';
import { TypographyContext } from '../../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

/** Gives enlarged text more lines, so that it truncates no earlier. Text with a capped scale keeps its limit. */
function scaleLineLimit({ numberOfLines, maxFontSizeMultiplier }: NativeTextProps): number | undefined {
  if (!numberOfLines || maxFontSizeMultiplier) {
    return numberOfLines;
  }
  return Math.ceil(numberOfLines * Math.max(1, PixelRatio.getFontScale()));
}

export function Text({ variant = 'body', color = 'text', style, ...textProps }: TextProps) {
  const { colors } = useTheme();
  const typography = useContext(TypographyContext);
  return (
    <NativeText
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
      numberOfLines={scaleLineLimit(textProps)}
    />
  );
}
