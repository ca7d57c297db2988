import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { KeyboardInsetView } from './KeyboardInsetView';

const KEYBOARD_METRICS = { height: 300 };

function renderView(coverableHeight = 0) {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 24, left: 0 }}>
      <KeyboardInsetView testID="view" coverableHeight={coverableHeight} />
    </SafeAreaInsetsContext>,
  );
}

function emitKeyboardEvent(eventName) {
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: KEYBOARD_METRICS }));
}

afterEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test('pads by the keyboard height minus the coverable height on iOS', () => {
  renderView(24);

  emitKeyboardEvent('keyboardWillShow');

  expect(screen.getByTestId('view')).toHaveStyle({ paddingBottom: 276 });
});

test('adds the navigation bar to the keyboard height on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  renderView();

  emitKeyboardEvent('keyboardDidShow');

  expect(screen.getByTestId('view')).toHaveStyle({ paddingBottom: 324 });
});

test('removes the padding when the keyboard closes', () => {
  renderView();
  emitKeyboardEvent('keyboardWillShow');

  emitKeyboardEvent('keyboardWillHide');

  expect(screen.getByTestId('view')).toHaveStyle({ paddingBottom: 0 });
});

test('pads for a keyboard that is open when it mounts', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  jest.spyOn(Keyboard, 'metrics').mockReturnValueOnce({ height: 260 });

  renderView();

  expect(screen.getByTestId('view')).toHaveStyle({ paddingBottom: 260 });
});

test('removes the padding for an iOS keyboard that is closing when it mounts', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  jest.spyOn(Keyboard, 'metrics').mockReturnValueOnce(KEYBOARD_METRICS);
  renderView();

  emitKeyboardEvent('keyboardDidHide');

  expect(screen.getByTestId('view')).toHaveStyle({ paddingBottom: 0 });
});

test('pads for an iOS keyboard that is opening when it mounts', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(false);
  renderView();

  emitKeyboardEvent('keyboardDidShow');

  expect(screen.getByTestId('view')).toHaveStyle({ paddingBottom: 300 });
});
