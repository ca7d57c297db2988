import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildMedia } from '../../../dev/jest/factories/media';
import { buildEvidence } from '../../../dev/jest/factories/stages';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';
import { openVehicle } from '../../../dev/jest/openScreens';
import { pressButton } from '../../../dev/jest/userActions';

const PAGE_SIZE = { width: 400, height: 600 };
const PAGE_CENTRE = { focalX: 200, focalY: 300 };
const ANIMATION_TIMEOUT_MS = 500;

async function openSecondOfThreePhotos() {
  const media = [buildMedia(), buildMedia(), buildMedia()];
  await openVehicle(buildVehicle({ evidence: [buildEvidence('collected', { media })] }));
  await pressButton('Photo 2, Vehicle photos');
  await fireEventAsync(screen.getByTestId('gallery'), 'layout', { nativeEvent: { layout: PAGE_SIZE } });
  await finishAnimations();
}

function finishAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(ANIMATION_TIMEOUT_MS));
}

async function performGesture(testId, event) {
  const events = [
    { ...event, translationX: 0, translationY: 0, scale: 1, state: State.ACTIVE },
    { ...event, state: State.ACTIVE },
    { ...event, state: State.END },
  ];
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await finishAnimations();
}

function expectZoom({ scale, translateX = 0, translateY = 0 }) {
  expect(screen.getByTestId('zoomedContent')).toHaveAnimatedStyle({
    transform: [{ translateX }, { translateY }, { scale }],
  });
}

test.each([
  ['a long drag to the left', '3 of 3', { translationX: -250, velocityX: 0 }],
  ['a fast flick to the right', '1 of 3', { translationX: 40, velocityX: 5000 }],
  ['a short drag', '2 of 3', { translationX: -40, velocityX: 0 }],
])('%s shows photo %s', async (_description, expectedPosition, event) => {
  await openSecondOfThreePhotos();

  await performGesture('swipe', event);

  expect(screen.getByText(expectedPosition)).toBeOnTheScreen();
});

test('a pinch zooms around its focal point', async () => {
  await openSecondOfThreePhotos();

  await performGesture('pinch', { scale: 2, focalX: 100, focalY: 350 });

  expectZoom({ scale: 2, translateX: 100, translateY: -50 });
});

test('a double tap zooms in on the tapped point', async () => {
  await openSecondOfThreePhotos();

  await performGesture('doubleTap', { x: 100, y: 350 });

  expectZoom({ scale: 3, translateX: 200, translateY: -100 });
});

test('a double tap restores a zoomed photo', async () => {
  await openSecondOfThreePhotos();
  await performGesture('pinch', { ...PAGE_CENTRE, scale: 2 });

  await performGesture('doubleTap', { x: 100, y: 350 });

  expectZoom({ scale: 1 });
});

test('a zoomed photo pans only as far as its edge', async () => {
  await openSecondOfThreePhotos();
  await performGesture('pinch', { ...PAGE_CENTRE, scale: 2 });

  await performGesture('pan', { translationX: 900, translationY: -50 });

  expectZoom({ scale: 2, translateX: 200, translateY: -50 });
});

test('a swipe does not leave a zoomed photo', async () => {
  await openSecondOfThreePhotos();
  await performGesture('pinch', { ...PAGE_CENTRE, scale: 2 });

  await performGesture('swipe', { translationX: -250, velocityX: -5000 });

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

test('the next photo opens without the zoom', async () => {
  await openSecondOfThreePhotos();
  await performGesture('pinch', { ...PAGE_CENTRE, scale: 2 });

  await pressButton('Next');
  await finishAnimations();

  expectZoom({ scale: 1 });
});
