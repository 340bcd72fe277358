import {createStore, type StoreApi} from 'zustand/vanilla';
import type {StorageAdapter} from '../../types/Adapters';
import type {OwnProfile} from '../../types/ApiSchema';
import {type ApiClient, readData} from '../Apis/httpClient';
import {hasErrorCode} from '../Helpers/errorHelper';

export const SESSION_STORAGE_KEY = 'session.v1';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** The profile is stored with the tokens, so that posting offline needs no cache. */
interface Session extends Tokens {
  profile: OwnProfile;
}

interface SessionState {
  session: Session | null;
  /** The last session ended because the server refused its refresh token. */
  hasExpired: boolean;
}

export type MemberProfile = OwnProfile & {handle: string};

type AuthorizationHeaders = Record<string, string>;

export interface SessionService {
  store: StoreApi<SessionState>;
  signIn(tokens: Tokens): Promise<void>;
  signOut(): Promise<void>;
  updateProfile(profile: OwnProfile): Promise<void>;
  /** Calls `send` with the session's headers; after a 401, refreshes and calls it once more. */
  sendAuthorized<Result extends {status: number}>(
    send: (headers: AuthorizationHeaders) => Promise<Result>,
  ): Promise<Result>;
}

/** Returns null for a visitor and for an account that has no handle yet. */
export function selectMember({session}: SessionState): MemberProfile | null {
  return session?.profile.handle ? (session.profile as MemberProfile) : null;
}

/** Returns null unless `text` holds both tokens and a profile. */
function parseSession(text: string | null): Session | null {
  try {
    const session: Session = JSON.parse(text ?? '');
    return session.accessToken && session.refreshToken && session.profile.id
      ? session
      : null;
  } catch {
    return null;
  }
}

function buildHeaders(tokens: Tokens | null): AuthorizationHeaders {
  return tokens ? {Authorization: `Bearer ${tokens.accessToken}`} : {};
}

/** Restores the stored session. `api` must add no authorization of its own. */
export async function createSessionService(
  secureStorage: StorageAdapter,
  api: ApiClient,
): Promise<SessionService> {
  const storedSession = await secureStorage.getItem(SESSION_STORAGE_KEY);
  const store = createStore<SessionState>(() => ({
    session: parseSession(storedSession),
    hasExpired: false,
  }));
  let pendingRefresh: Promise<void> | null = null;

  /** Returns the current session if it still belongs to `profile`'s account. */
  function getSessionOf(profile: OwnProfile): Session | null {
    const {session} = store.getState();
    return session?.profile.id === profile.id ? session : null;
  }

  async function saveSession(session: Session): Promise<void> {
    store.setState({session, hasExpired: false});
    await secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  }

  async function clearSession(hasExpired: boolean): Promise<void> {
    store.setState({session: null, hasExpired});
    await secureStorage.removeItem(SESSION_STORAGE_KEY);
  }

  async function refreshTokens({refreshToken}: Session): Promise<void> {
    const tokens = await readData(
      api.POST('/auth/refresh', {body: {refreshToken}}),
    ).catch(error => {
      if (hasErrorCode(error, 'unauthorized')) {
        return null;
      }
      throw error;
    });
    const {session} = store.getState();
    if (session?.refreshToken === refreshToken) {
      await (tokens
        ? saveSession({...session, ...tokens})
        : clearSession(true));
    }
  }

  return {
    store,

    async signIn({accessToken, refreshToken}) {
      const tokens = {accessToken, refreshToken};
      const profile = await readData(
        api.GET('/me', {headers: buildHeaders(tokens)}),
      );
      await saveSession({...tokens, profile});
    },

    async signOut() {
      const {session} = store.getState();
      await clearSession(false);
      if (session) {
        // Signing out works offline too: the device no longer holds the tokens.
        const body = {refreshToken: session.refreshToken};
        api.POST('/auth/signout', {body}).catch(() => undefined);
      }
    },

    async updateProfile(profile) {
      const session = getSessionOf(profile);
      if (
        session &&
        JSON.stringify(session.profile) !== JSON.stringify(profile)
      ) {
        await saveSession({...session, profile});
      }
    },

    async sendAuthorized(send) {
      const {session} = store.getState();
      const result = await send(buildHeaders(session));
      if (result.status !== 401 || !session) {
        return result;
      }
      if (getSessionOf(session.profile)?.accessToken === session.accessToken) {
        pendingRefresh ??= refreshTokens(session).finally(() => {
          pendingRefresh = null;
        });
      }
      await pendingRefresh;
      const refreshedSession = getSessionOf(session.profile);
      return refreshedSession ? send(buildHeaders(refreshedSession)) : result;
    },
  };
}
