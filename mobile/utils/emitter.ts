export interface Emitter<Value> {
  emit(value: Value): void;
  /** Returns a function that removes the listener. */
  subscribe(listener: (value: Value) => void): () => void;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** A value that React reads through useSyncExternalStore. */
export interface Observable<Value> {
  getValue(): Value;
  subscribe(listener: (value: Value) => void): () => void;
}

export function createObservable<Value>(
  initialValue: Value,
): Observable<Value> & { setValue(value: Value): void } {
  const { emit, subscribe } = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    subscribe,
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      emit(value);
    },
  };
}
