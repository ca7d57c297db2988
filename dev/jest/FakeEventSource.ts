import type { Unsubscribe } from '../../src/platform/system';

export class FakeEventSource<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  subscribe(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(value: Value): void {
    this.listeners.forEach(listener => listener(value));
  }
}
