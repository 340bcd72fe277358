import {AppState, Platform, type AppStateStatus} from 'react-native';

/** Undone by `jest.restoreAllMocks()`. */
export function setPlatform(os: 'ios' | 'android', version = 36) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

/** Returns a function that reports a state to the listeners added after this call. */
export function mockAppState() {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });
  return (state: AppStateStatus) =>
    listeners.forEach(listener => listener(state));
}
