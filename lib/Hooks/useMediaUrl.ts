import {useServices} from './useServices';

/** Returns a function that resolves an image key, or a path such as `avatarUrl`, to a URL. */
export function useMediaUrl(): (keyOrPath: string) => string {
  const {apiUrl} = useServices();
  return keyOrPath =>
    keyOrPath.startsWith('/')
      ? `${apiUrl}${keyOrPath}`
      : `${apiUrl}/media/${keyOrPath}`;
}
