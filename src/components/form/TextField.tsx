import { type ReactNode, useContext, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { type TextInput, type TextInputProps, View } from 'react-native';

import { type ControlledFieldProps, FieldLayout, useInputBoxStyles } from './Field';
import { Input } from './Input';
import { FieldScrollerContext } from '../ui/FieldScrollView';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends ControlledFieldProps<Values, Output>, TextInputProps {
  isOptional?: boolean;
  trailing?: ReactNode;
  /** Makes the return key "next", and keeps the keyboard open when it is pressed. */
  onNext?(): void;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isOptional,
  trailing,
  onNext,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const styles = useInputBoxStyles();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const scroller = useContext(FieldScrollerContext);
  const containerRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);

  useImperativeHandle(field.ref, () => ({
    focus() {
      inputRef.current?.focus();
      // An input that already has the focus emits no event, and may have been scrolled out of view.
      scroller?.scrollToField(containerRef.current);
    },
  }));

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    scroller?.setFocusedField(containerRef.current);
    return () => scroller?.setFocusedField(null);
  }, [isFocused, scroller]);

  return (
    <FieldLayout
      containerRef={containerRef}
      label={label}
      isOptional={isOptional}
      errorMessage={fieldState.error?.message}
    >
      <View style={[styles.box, isFocused && styles.focused, fieldState.invalid && styles.invalid]}>
        <Input
          ref={inputRef}
          aria-label={label}
          accessibilityHint={fieldState.error?.message}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...(onNext && { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldLayout>
  );
}
