import {createEmitter} from './emitter';

export type PersistedValue<Value> = ReturnType<
  typeof createPersistedValue<Value>
>;

/** A JSON value in `localStorage`, which survives a reload as device state does. */
export function createPersistedValue<Value>(name: string, initialValue: Value) {
  const key = `device:${name}`;
  const changes = createEmitter<void>();
  return {
    get(): Value {
      const json = localStorage.getItem(key);
      return json === null ? initialValue : JSON.parse(json);
    },
    set(value: Value): void {
      localStorage.setItem(key, JSON.stringify(value));
      changes.emit();
    },
    subscribe: changes.subscribe,
  };
}
