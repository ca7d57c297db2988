import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { DateSheet } from './DateSheet';
import type { ControlledFieldProps } from './Field';
import { PickerButton } from './PickerButton';
import { useDateFormatter } from '../../hooks/useDateFormatter';

interface DateFieldProps<Values extends FieldValues, Output> extends ControlledFieldProps<Values, Output> {
  mode: 'date' | 'datetime';
  minimumDate?: Date;
  placeholder?: string;
  /** Offers to set the value back to null. */
  isClearable?: boolean;
}

/**
 * Renders a date field. The value is an instant (`Date`) or null. It is picked and shown in the business time
 * zone.
 */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  mode,
  minimumDate,
  placeholder,
  isClearable,
}: DateFieldProps<Values, Output>) {
  const dates = useDateFormatter();
  const { field, fieldState } = useController({ control, name });
  const value: Date | null = field.value;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function commitValue(newValue: Date | null): void {
    field.onChange(newValue);
    setIsSheetOpen(false);
  }

  function formatValue(instant: Date): string {
    return mode === 'date' ? dates.formatLongDay(instant) : dates.formatDayAndTime(instant);
  }

  return (
    <>
      <PickerButton
        focusRef={field.ref}
        label={label}
        valueText={value ? formatValue(value) : undefined}
        placeholder={placeholder}
        icon="calendar-outline"
        errorMessage={fieldState.error?.message}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DateSheet
          title={label}
          mode={mode}
          initialValue={value ?? dates.now}
          minimumDate={minimumDate}
          onSelect={commitValue}
          onClear={isClearable && value ? () => commitValue(null) : undefined}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
