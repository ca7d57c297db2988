import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStylesHook, spacing, typography, useTheme } from '../../theme';

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** Renders a themed `TextInput` without a box of its own. */
export function Input({ style, ...inputProps }: InputProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.neutral}
      cursorColor={colors.primary}
      style={[styles.input, inputProps.multiline && styles.multiline, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: spacing.md,
    paddingLeft: spacing.lg,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 72, maxHeight: 160, textAlignVertical: 'top' },
}));
