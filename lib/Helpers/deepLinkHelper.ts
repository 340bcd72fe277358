export const APP_LINKS = {
  activity: 'sketchtally://activity',
  post: 'sketchtally://post',
  today: 'sketchtally://today',
};

type DeepLink =
  | {type: 'drawing'; drawingId: string}
  | {type: 'gallery'; handle: string}
  | {type: keyof typeof APP_LINKS};

// React Native's `URL` returns an empty host for a custom scheme.
const LINK_PATTERN = /^sketchtally:\/\/+(\w+)(?:\/([\w-]+))?/i;

/** Returns null for a `url` that names no screen. */
export function parseDeepLink(url: string): DeepLink | null {
  const [, name = '', parameter] = LINK_PATTERN.exec(url) ?? [];
  const type = name.toLowerCase();
  switch (type) {
    case 'd':
      return parameter
        ? {type: 'drawing', drawingId: parameter.toLowerCase()}
        : null;
    case 'u':
      return parameter ? {type: 'gallery', handle: parameter} : null;
    case 'activity':
    case 'post':
    case 'today':
      return {type};
    default:
      return null;
  }
}
