export type Unsubscribe = () => void;

export interface Emitter<T> {
  readonly emit: (value: T) => void;
  readonly subscribe: (listener: (value: T) => void) => Unsubscribe;
}

export interface Observable<T> {
  readonly getSnapshot: () => T;
  readonly subscribe: (listener: (value: T) => void) => Unsubscribe;
}

export interface WritableObservable<T> extends Observable<T> {
  readonly setValue: (value: T) => void;
}

export function createEmitter<T = void>(): Emitter<T> {
  const listeners = new Set<(value: T) => void>();
  return {
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function createObservable<T>(initialValue: T): WritableObservable<T> {
  const { emit, subscribe } = createEmitter<T>();
  let currentValue = initialValue;
  return {
    subscribe,
    getSnapshot: () => currentValue,
    setValue: (value) => {
      if (Object.is(value, currentValue)) return;
      currentValue = value;
      emit(value);
    },
  };
}
