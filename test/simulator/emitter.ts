/** A list of listeners. Node's EventEmitter does not exist in Hermes or the browser. */
export class Emitter<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  /** Returns a function that removes the listener. */
  addListener(listener: (value: Value) => void): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(value: Value): void {
    for (const listener of [...this.listeners]) listener(value);
  }
}
