import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { createStylesHook, radii, sizes, spacing } from '../../theme';
import { IconLabel } from '../ui/IconLabel';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Binds a field component to one value of a react-hook-form form. */
export interface ControlledFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
}

export function FieldError({ message }: { message?: string }) {
  return message ? (
    <View aria-live="polite">
      <IconLabel icon="alert-circle" label={message} color="danger" />
    </View>
  ) : null;
}

interface FieldProps {
  label: string;
  errorMessage?: string;
  children: ReactNode;
}

export function Field({ label, errorMessage, children }: FieldProps) {
  return (
    <Column gap="sm">
      <Text variant="smallStrong">{label}</Text>
      {children}
      <FieldError message={errorMessage} />
    </Column>
  );
}

/** The outlined box that text inputs and pickers share. */
export const useInputBoxStyles = createStylesHook(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
