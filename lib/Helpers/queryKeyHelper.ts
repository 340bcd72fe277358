/**
 * Every query key is `[resource, kind, ...parameters]`. Invalidating a
 * resource's `all` key refreshes each of its kinds.
 */
export const queryKeys = {
  health: ['server', 'health'],
  timeZones: ['server', 'timeZones'],
  notificationPermission: ['device', 'notificationPermission'],
  preference: (storageKey: string) => ['device', 'preference', storageKey],
  profile: ['account', 'profile'],
  blockedMembers: ['account', 'blockedMembers'],
  drawingDetails: ['drawing'],
  drawing: (drawingId: string) => ['drawing', 'detail', drawingId],
  /** Every paged list whose items are drawings. */
  drawingLists: {
    all: ['drawingLists'],
    feed: (filter: string) => ['drawingLists', 'feed', filter],
    member: (handle: string) => [
      'drawingLists',
      'member',
      handle.toLowerCase(),
    ],
    theme: (month: string) => ['drawingLists', 'theme', month],
    allChallenges: ['drawingLists', 'challenge'],
    challenge: (challengeId: string) => [
      'drawingLists',
      'challenge',
      challengeId,
    ],
  },
  comments: {
    all: ['comments'],
    list: (drawingId: string) => ['comments', 'list', drawingId],
  },
  progress: {
    all: ['progress'],
    today: ['progress', 'today'],
    calendar: (month: string) => ['progress', 'calendar', month],
    achievements: ['progress', 'achievements'],
  },
  galleries: {
    all: ['galleries'],
    detail: (handle: string) => ['galleries', 'detail', handle.toLowerCase()],
  },
  themes: {
    list: ['themes', 'list'],
    detail: (month: string) => ['themes', 'detail', month],
  },
  challenges: {
    all: ['challenges'],
    list: (filter: string) => ['challenges', 'list', filter],
    detail: (challengeId: string) => ['challenges', 'detail', challengeId],
  },
  notices: {
    all: ['notices'],
    list: ['notices', 'list'],
    summary: ['notices', 'summary'],
  },
  prizeDraws: {
    all: ['prizeDraws'],
    detail: (month: string) => ['prizeDraws', 'detail', month],
  },
  /** Never persisted, since it holds other members' email addresses. */
  admin: (...parts: string[]) => ['admin', ...parts],
};
