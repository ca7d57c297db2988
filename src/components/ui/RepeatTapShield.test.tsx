import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import { Button } from './Button';
import { RepeatTapProvider } from './RepeatTapShield';
import { DOUBLE_TAP_TIMEOUT_MS } from './TouchShield';

function buildTree(isBusy = false) {
  return (
    <RepeatTapProvider>
      <Button variant="neutral" label="Start pickup" isBusy={isBusy} onPress={jest.fn()} />
    </RepeatTapProvider>
  );
}

async function pressButtonAt(nativeEvent) {
  await renderAsync(buildTree());
  await fireEventAsync.press(screen.getByRole('button'), { nativeEvent });
}

function advancePastTimeout() {
  return act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_TIMEOUT_MS));
}

test('covers a tapped position until the double tap timeout', async () => {
  await pressButtonAt({ pageX: 100, pageY: 600 });
  expect(screen.getByTestId('touch-shield')).toBeOnTheScreen();

  await advancePastTimeout();

  expect(screen.queryByTestId('touch-shield')).not.toBeOnTheScreen();
});

test('covers the position again when a slow action ends', async () => {
  await pressButtonAt({ pageX: 100, pageY: 600 });
  await screen.rerenderAsync(buildTree(true));
  await advancePastTimeout();

  await screen.rerenderAsync(buildTree(false));

  expect(screen.getByTestId('touch-shield')).toBeOnTheScreen();
});

test('covers nothing after a press without a position', async () => {
  await pressButtonAt({});

  expect(screen.queryByTestId('touch-shield')).not.toBeOnTheScreen();
});
