import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DatePicker from 'react-native-date-picker';
import { useDebouncedCallback } from 'use-debounce';

import type { DatePickerViewProps } from '../views';

// On Android, a tap on a wheel emits no state, and its date follows a 300 ms animation and a 500 ms delay.
const MAX_EMIT_DELAY_MS = 1000;

export function DatePickerView({ mode, value, minimumDate, onChange, onBusyChange }: DatePickerViewProps) {
  const { i18n } = useTranslation();
  const isSpinning = useRef(false);
  const scheduleIdle = useDebouncedCallback(() => onBusyChange(isSpinning.current), MAX_EMIT_DELAY_MS);

  function handleActivity(): void {
    onBusyChange(true);
    scheduleIdle();
  }

  function handleStateChange(state: 'spinning' | 'idle'): void {
    isSpinning.current = state === 'spinning';
    if (isSpinning.current) {
      onBusyChange(true);
    } else {
      // A wheel that returns to `minimumDate` reports `idle` before its date.
      scheduleIdle();
    }
  }

  function handleDateChange(date: Date): void {
    onChange(date);
    onBusyChange(false);
  }

  return (
    <DatePicker
      mode={mode}
      date={value}
      minimumDate={minimumDate}
      locale={`${i18n.resolvedLanguage}-IN`}
      onDateChange={handleDateChange}
      onStateChange={handleStateChange}
      onTouchStart={handleActivity}
      onTouchEnd={handleActivity}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
