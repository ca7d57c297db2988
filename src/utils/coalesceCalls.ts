/** Returns a function that starts `task`. Any number of calls during a run cause one more run. */
export function coalesceCalls(task: () => Promise<void>, onError: (error: Error) => void): () => void {
  let isRunning = false;
  let isRequested = false;

  return async function requestRun() {
    isRequested = true;
    if (isRunning) {
      return;
    }
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      await task().catch(onError);
    }
    isRunning = false;
  };
}
