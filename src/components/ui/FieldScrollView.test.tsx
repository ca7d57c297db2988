import { fireEvent, renderHook, screen } from '@testing-library/react-native';
import { useContext } from 'react';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { FieldScrollerContext, FieldScrollView } from './FieldScrollView';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

const { scrollTo } = ScrollView.prototype;

function setViewportHeight(height) {
  fireEvent(screen.getByTestId('scrollView'), 'layout', { nativeEvent: { layout: { height } } });
}

function renderScroller({ isMotionReduced = false } = {}) {
  scrollTo.mockClear();
  useReducedMotion.mockReturnValue(isMotionReduced);
  const { result } = renderHook(() => useContext(FieldScrollerContext), {
    wrapper: props => <FieldScrollView testID="scrollView" marginBelowField={50} {...props} />,
  });
  setViewportHeight(600);
  return result.current;
}

function buildField({ top, height }) {
  return { measureLayout: (_content, onSuccess) => onSuccess(0, top, 320, height) };
}

test('does not scroll to a visible field', () => {
  renderScroller().scrollToField(buildField({ top: 400, height: 80 }));

  expect(scrollTo).not.toHaveBeenCalled();
});

test('keeps the focused field visible when the viewport shrinks', () => {
  renderScroller().setFocusedField(buildField({ top: 400, height: 80 }));

  setViewportHeight(300);

  expect(scrollTo).toHaveBeenCalledWith({ y: 230, animated: true });
});

test('scrolls back to a field above the viewport', () => {
  const scroller = renderScroller();
  fireEvent.scroll(screen.getByTestId('scrollView'), { nativeEvent: { contentOffset: { y: 500 } } });

  scroller.scrollToField(buildField({ top: 100, height: 80 }));

  expect(scrollTo).toHaveBeenCalledWith({ y: 92, animated: true });
});

test('shows the top of a field that is taller than the viewport', () => {
  renderScroller().scrollToField(buildField({ top: 400, height: 900 }));

  expect(scrollTo).toHaveBeenCalledWith({ y: 392, animated: true });
});

test('scrolls without animation under reduced motion', () => {
  renderScroller({ isMotionReduced: true }).scrollToField(buildField({ top: 700, height: 80 }));

  expect(scrollTo).toHaveBeenCalledWith({ y: 230, animated: false });
});
