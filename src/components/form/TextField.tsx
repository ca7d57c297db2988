import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { type TextInputProps, View } from 'react-native';

import { type ControlledFieldProps, Field, useInputBoxStyles } from './Field';
import { Input } from './Input';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends ControlledFieldProps<Values, Output>, TextInputProps {
  trailing?: ReactNode;
  /** Makes the return key "next", and keeps the keyboard open when it is pressed. */
  onNext?(): void;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  trailing,
  onNext,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const styles = useInputBoxStyles();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} errorMessage={fieldState.error?.message}>
      <View style={[styles.box, isFocused && styles.focused, fieldState.invalid && styles.invalid]}>
        <Input
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...(onNext && { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}
