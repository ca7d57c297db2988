/** A promise that the test resolves, to observe the app while an operation is pending. */
export function createDeferred<Value>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>(resolvePromise => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
