import type { ReactNode, Ref } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type FocusRef, useErrorFocus } from './useErrorFocus';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook, radii, sizes, spacing } from '../../theme';
import { IconLabel } from '../ui/IconLabel';
import { Column, SplitRow } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Binds a field component to one value of a react-hook-form form. */
export interface ControlledFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
}

export function FieldError({ message, ref }: { message?: string; ref?: Ref<View> }) {
  useAnnouncement(message);
  return message ? (
    <View ref={ref} accessible>
      <IconLabel icon="alert-circle" label={message} color="danger" />
    </View>
  ) : null;
}

interface FieldContent {
  label: string;
  isOptional?: boolean;
  errorMessage?: string;
  children: ReactNode;
}

interface FieldLayoutProps extends FieldContent {
  containerRef: Ref<View>;
  errorRef?: Ref<View>;
}

export function FieldLayout({
  label,
  isOptional,
  errorMessage,
  containerRef,
  errorRef,
  children,
}: FieldLayoutProps) {
  const { t } = useTranslation();
  return (
    <Column ref={containerRef} gap="sm">
      <SplitRow>
        <Text variant="smallStrong">{label}</Text>
        {isOptional && (
          <Text variant="small" color="neutral">
            {t('common.optional')}
          </Text>
        )}
      </SplitRow>
      {children}
      <FieldError ref={errorRef} message={errorMessage} />
    </Column>
  );
}

/** Renders a field without a text input. */
export function Field({ focusRef, ...content }: FieldContent & { focusRef?: FocusRef }) {
  return <FieldLayout {...useErrorFocus(focusRef)} {...content} />;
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
