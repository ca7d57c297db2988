import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DatePicker from 'react-native-date-picker';

import type { DatePickerViewProps } from '../views';

export function DatePickerView({ mode, value, minimumDate, onChange }: DatePickerViewProps) {
  const { i18n } = useTranslation();
  return (
    <DatePicker
      mode={mode}
      date={value}
      minimumDate={minimumDate}
      locale={`${i18n.resolvedLanguage}-IN`}
      onDateChange={onChange}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
