import type {Unsubscribe} from '../../types/Adapters';

export function createEmitter<Payload>() {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    emit(payload: Payload): void {
      [...listeners].forEach(listener => listener(payload));
    },
    subscribe(listener: (payload: Payload) => void): Unsubscribe {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
