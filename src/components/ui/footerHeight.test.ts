import { act, renderHook } from '@testing-library/react-native';

import { registerFooterHeight, useFooterHeight } from './footerHeight';

test('the height is 0 after its footer unregisters', async () => {
  const unregisterFooter = registerFooterHeight(120);
  const { result } = await renderHook(useFooterHeight);

  await act(async () => unregisterFooter());

  expect(result.current).toBe(0);
});

test('a footer that unregisters late keeps the height of the next one', async () => {
  const unregisterFirstFooter = registerFooterHeight(120);
  const { result } = await renderHook(useFooterHeight);

  await act(async () => {
    registerFooterHeight(52);
    unregisterFirstFooter();
  });

  expect(result.current).toBe(52);
});
