/** Runs asynchronous operations one at a time, in call order. */
export class Mutex {
  private lastOperation: Promise<unknown> = Promise.resolve();

  runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => undefined);
    return result;
  }
}
