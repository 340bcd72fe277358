import {createServices} from '../../lib/Services/appServices';
import {SESSION_STORAGE_KEY} from '../../lib/Services/sessionService';
import {createFakeAdapters} from './fakeAdapters';
import {API_URL, installFakeServer} from './fakeServer';

export const MEMBER_PROFILE = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'moss@example.com',
  handle: 'moss_ink',
  bio: '',
  avatarUrl: null,
  timeZone: 'UTC',
  utcOffsetMinutes: 0,
  role: 'member',
  reminderTime: null,
  isSuspended: false,
};

export function storeSession({secureStorage}, profile) {
  const session = {accessToken: 'access-1', refreshToken: 'refresh-1', profile};
  return secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
}

/** Starts the real services on fake adapters and a fake server. `profile: null` stores no session. */
export async function createTestServices({
  profile = MEMBER_PROFILE,
  handlers = {},
  adapters = createFakeAdapters(),
} = {}) {
  const server = installFakeServer(handlers);
  if (profile) {
    await storeSession(adapters, profile);
  }
  return {...(await createServices(adapters, API_URL)), adapters, server};
}
