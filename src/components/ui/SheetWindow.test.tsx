import { render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';

import { SheetWindow } from './SheetWindow';

function renderWindow() {
  render(
    <SheetWindow onClose={jest.fn()}>
      <View testID="content" />
    </SheetWindow>,
  );
}

/** The host view that becomes the responder for a touch that the content does not claim. */
function findResponder() {
  let element = screen.getByTestId('content');
  while (typeof element.type !== 'string' || !element.props.onStartShouldSetResponder?.()) {
    element = element.parent;
    if (!element) {
      return null;
    }
  }
  return element;
}

afterEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test('claims a touch outside the iOS overlay, so that the content can scroll', () => {
  renderWindow();

  expect(findResponder().findAllByType('RNSFullWindowOverlay')).toHaveLength(1);
});

test('claims no touch inside the Android modal, so that the content can scroll', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  renderWindow();

  expect(findResponder()).toBeNull();
});
