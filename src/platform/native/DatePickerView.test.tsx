import '../../i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { DatePickerView } from './DatePickerView';

jest.mock('react-native-date-picker', () => 'DatePicker');

const MONDAY = new Date('2026-06-15T10:00:00Z');
const TUESDAY = new Date('2026-06-16T10:00:00Z');

test('passes the mode, value and minimum date with the Indian locale', () => {
  render(<DatePickerView mode="date" value={TUESDAY} minimumDate={MONDAY} onChange={jest.fn()} />);

  expect(screen.root.props).toMatchObject({
    mode: 'date',
    date: TUESDAY,
    minimumDate: MONDAY,
    locale: 'en-IN',
  });
});

test('reports the selected date', () => {
  const onChange = jest.fn();
  render(<DatePickerView mode="datetime" value={MONDAY} onChange={onChange} />);

  fireEvent(screen.root, 'dateChange', TUESDAY);

  expect(onChange).toHaveBeenCalledWith(TUESDAY);
});
