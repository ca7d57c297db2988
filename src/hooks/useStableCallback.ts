import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function that calls the latest `callback` and keeps its identity, so that memoized rows skip a render. */
export function useStableCallback<Arguments extends unknown[], Result>(
  callback: (...callArguments: Arguments) => Result,
): (...callArguments: Arguments) => Result {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...callArguments) => callbackRef.current(...callArguments), []);
}
