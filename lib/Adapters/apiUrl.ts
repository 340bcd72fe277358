import {Platform} from 'react-native';

/** Returns the server's address without a trailing slash. */
export function resolveApiUrl(
  configuredUrl: string | undefined,
  isDebugBuild: boolean,
): string {
  const url = configuredUrl?.trim().replace(/\/+$/, '');
  if (isDebugBuild) {
    // Android's emulator reaches the computer that runs it at 10.0.2.2.
    const host = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';
    return url || `http://${host}:8000`;
  }
  if (!url?.startsWith('https://')) {
    throw new Error(
      `A release build needs an https:// API_URL, but API_URL=${url}.`,
    );
  }
  return url;
}
