import { type FieldValues, useController } from 'react-hook-form';

import type { ControlledFieldProps } from './Field';
import { SwitchRow } from '../ui/SwitchRow';

interface SwitchFieldProps<Values extends FieldValues, Output> extends ControlledFieldProps<Values, Output> {
  hint?: string;
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: SwitchFieldProps<Values, Output>) {
  const { field } = useController({ control, name });

  return <SwitchRow title={label} subtitle={hint} value={Boolean(field.value)} onChange={field.onChange} />;
}
