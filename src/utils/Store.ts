/** An observable value. `subscribe` and `getValue` fit React's useSyncExternalStore. */
export class Store<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  constructor(private value: Value) {}

  getValue = (): Value => this.value;

  subscribe = (listener: (value: Value) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setValue(value: Value): void {
    if (value !== this.value) {
      this.value = value;
      this.listeners.forEach((listener) => listener(value));
    }
  }
}
