import { type FieldValues, useController } from 'react-hook-form';

import { type ControlledFieldProps, Field } from './Field';
import { ChipGroup, type ChipGroupProps } from '../ui/ChipGroup';

interface ChoiceFieldProps<Values extends FieldValues, Output>
  extends ControlledFieldProps<Values, Output>, Pick<ChipGroupProps<string>, 'options' | 'layout'> {
  /** Pressing the selected option again sets the value to null. */
  isClearable?: boolean;
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isClearable,
  ...groupProps
}: ChoiceFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field focusRef={field.ref} label={label} errorMessage={fieldState.error?.message}>
      <ChipGroup<string>
        label={label}
        value={field.value}
        onChange={value => field.onChange(isClearable && value === field.value ? null : value)}
        {...groupProps}
      />
    </Field>
  );
}
