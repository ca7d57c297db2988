import { AppState } from 'react-native';

import { appLifecycle } from './appLifecycle';

function subscribeToLifecycle() {
  const listener = jest.fn();
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValue({ remove });
  const unsubscribe = appLifecycle.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  return { listener, remove, unsubscribe, emitState };
}

test('reports leaving and returning to the foreground once each', () => {
  const { listener, emitState } = subscribeToLifecycle();

  ['inactive', 'background', 'inactive', 'active'].forEach(emitState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('reports nothing for an iOS system prompt', () => {
  const { listener, emitState } = subscribeToLifecycle();

  ['inactive', 'active'].forEach(emitState);

  expect(listener).not.toHaveBeenCalled();
});

test('removes its AppState listener on unsubscribe', () => {
  const { remove, unsubscribe } = subscribeToLifecycle();

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
