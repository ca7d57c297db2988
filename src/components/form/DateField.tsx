import { roundToNearestMinutes, startOfDay } from 'date-fns';
import { useEffect, useEffectEvent, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ControlledFieldProps } from './Field';
import { PickerButton } from './PickerButton';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { usePlatform } from '../../platform/PlatformContext';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Row } from '../ui/Stack';

interface DateFieldProps<Values extends FieldValues, Output> extends ControlledFieldProps<Values, Output> {
  mode: 'date' | 'datetime';
  minimumDate?: Date;
  placeholder?: string;
  /** Offers to set the value back to null. */
  isClearable?: boolean;
}

/**
 * Returns the earliest value that the wheels can show. Android also compares the hidden time or seconds with
 * the minimum, and emits no date if they are earlier.
 */
export function roundMinimum(wallClock: Date, mode: 'date' | 'datetime'): Date {
  return mode === 'date'
    ? startOfDay(wallClock)
    : roundToNearestMinutes(wallClock, { roundingMethod: 'ceil' });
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
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { DatePickerView } = usePlatform().views;
  const { field, fieldState } = useController({ control, name });
  const value: Date | null = field.value;
  const [pickerWallClock, setPickerWallClock] = useState<Date | null>(null);
  const [isPickerBusy, setIsPickerBusy] = useState(false);
  const [isDonePressed, setIsDonePressed] = useState(false);

  function closePicker(): void {
    setPickerWallClock(null);
    setIsPickerBusy(false);
    setIsDonePressed(false);
  }

  function commitValue(newValue: Date | null): void {
    field.onChange(newValue);
    closePicker();
  }

  // Done waits for the wheel, whose date arrives after it has stopped.
  const commitWallClock = useEffectEvent((wallClock: Date) => commitValue(dates.fromWallClock(wallClock)));
  useEffect(() => {
    if (isDonePressed && !isPickerBusy && pickerWallClock) {
      commitWallClock(pickerWallClock);
    }
  }, [isDonePressed, isPickerBusy, pickerWallClock]);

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
        onPress={() => setPickerWallClock(dates.toWallClock(value ?? dates.now))}
      />
      {pickerWallClock && (
        <Sheet title={label} onClose={closePicker}>
          <View style={styles.picker}>
            <DatePickerView
              mode={mode}
              value={pickerWallClock}
              minimumDate={minimumDate && roundMinimum(dates.toWallClock(minimumDate), mode)}
              onBusyChange={setIsPickerBusy}
              onChange={setPickerWallClock}
            />
          </View>
          <Row gap="md">
            {isClearable && value && (
              <Button fill variant="neutral" label={t('common.clear')} onPress={() => commitValue(null)} />
            )}
            <Button
              fill
              label={t('common.done')}
              isBusy={isDonePressed}
              onPress={() => setIsDonePressed(true)}
            />
          </Row>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
