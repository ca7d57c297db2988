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
  render(<DatePickerView mode="datetime" value={MONDAY} onChange={onChange} onBusyChange={jest.fn()} />);

  fireEvent(screen.root, 'dateChange', TUESDAY);

  expect(onChange).toHaveBeenCalledWith(TUESDAY);
});

function renderBusyPicker() {
  const onBusyChange = jest.fn();
  render(<DatePickerView mode="date" value={MONDAY} onChange={jest.fn()} onBusyChange={onBusyChange} />);
  fireEvent(screen.root, 'touchStart');
  return onBusyChange;
}

test('is busy for as long as a wheel spins', () => {
  const onBusyChange = renderBusyPicker();

  fireEvent(screen.root, 'stateChange', 'spinning');
  jest.advanceTimersByTime(5000);

  expect(onBusyChange).not.toHaveBeenCalledWith(false);
});

test('stops being busy when the date arrives', () => {
  const onBusyChange = renderBusyPicker();

  fireEvent(screen.root, 'dateChange', TUESDAY);

  expect(onBusyChange).toHaveBeenLastCalledWith(false);
});

test('stops being busy when an idle wheel emits no date', () => {
  const onBusyChange = renderBusyPicker();
  fireEvent(screen.root, 'stateChange', 'spinning');

  fireEvent(screen.root, 'stateChange', 'idle');
  jest.advanceTimersByTime(1000);

  expect(onBusyChange).toHaveBeenLastCalledWith(false);
});
