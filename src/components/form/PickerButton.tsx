import { StyleSheet } from 'react-native';

import { Field, useInputBoxStyles } from './Field';
import type { FocusRef } from './useErrorFocus';
import { spacing } from '../../theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface PickerButtonProps {
  label: string;
  valueText?: string;
  placeholder?: string;
  icon: IconName;
  errorMessage?: string;
  focusRef?: FocusRef;
  onPress(): void;
}

/** Renders a button that looks like a text field and opens a sheet of values. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  errorMessage,
  focusRef,
  onPress,
}: PickerButtonProps) {
  const boxStyles = useInputBoxStyles();
  const displayedText = valueText ?? placeholder ?? '';
  return (
    <Field focusRef={focusRef} label={label} errorMessage={errorMessage}>
      <Touchable
        aria-label={`${label}: ${displayedText}`}
        accessibilityHint={errorMessage}
        onPress={onPress}
        style={[boxStyles.box, Boolean(errorMessage) && boxStyles.invalid, styles.button]}
      >
        <Text color={valueText ? 'text' : 'neutral'} style={styles.text}>
          {displayedText}
        </Text>
        <Icon name={icon} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { gap: spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.lg, paddingVertical: spacing.sm },
  text: { flex: 1 },
});
