import {NetworkError} from '../../../lib/Helpers/errorHelper';
import {
  selectMember,
  SESSION_STORAGE_KEY,
} from '../../../lib/Services/sessionService';
import {createFakeAdapters} from '../../support/fakeAdapters';
import {createErrorResponse} from '../../support/fakeServer';
import {createTestServices, MEMBER_PROFILE} from '../../support/testServices';

const NEW_TOKENS = {accessToken: 'access-2', refreshToken: 'refresh-2'};

function createExpiredSession(handleRefresh) {
  return createTestServices({
    handlers: {
      'GET /me': request =>
        request.headers.get('Authorization') === 'Bearer access-2'
          ? MEMBER_PROFILE
          : createErrorResponse(401, 'unauthorized'),
      'POST /auth/refresh': handleRefresh,
    },
  });
}

afterEach(() => jest.useRealTimers());

test('three parallel 401s share one refresh and are each retried', async () => {
  const {api, server} = await createExpiredSession(() => NEW_TOKENS);

  const results = await Promise.all([
    api.GET('/me'),
    api.GET('/me'),
    api.GET('/me'),
  ]);

  expect(results.map(({response}) => response.status)).toEqual([200, 200, 200]);
  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a retried request repeats its body', async () => {
  const {api, server} = await createExpiredSession(() => NEW_TOKENS);
  server.handlers['PATCH /me'] = server.handlers['GET /me'];

  await api.PATCH('/me', {body: {bio: 'Ink'}});

  expect(await server.getRequests('PATCH /me')[1].json()).toEqual({bio: 'Ink'});
});

test('refreshed tokens survive a restart', async () => {
  const {adapters, api} = await createExpiredSession(() => NEW_TOKENS);
  await api.GET('/me');

  const {session} = await createTestServices({adapters, profile: null});

  expect(session.store.getState().session).toMatchObject(NEW_TOKENS);
});

test('a refresh that times out after 15 seconds keeps the session', async () => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
  const {api, session} = await createExpiredSession(
    request =>
      new Promise((_, reject) =>
        request.signal.addEventListener('abort', reject),
      ),
  );

  const failure = api.GET('/me').catch(error => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await failure).toBeInstanceOf(NetworkError);
  expect(selectMember(session.store.getState())).toEqual(MEMBER_PROFILE);
});

test('a refresh that fails with a 503 keeps the session', async () => {
  const {api, session} = await createExpiredSession(() =>
    createErrorResponse(503, 'service_unavailable'),
  );

  await expect(api.GET('/me')).rejects.toMatchObject({status: 503});

  expect(selectMember(session.store.getState())).toEqual(MEMBER_PROFILE);
});

test('a refused refresh ends the session', async () => {
  const {api, session} = await createExpiredSession(() =>
    createErrorResponse(401, 'unauthorized'),
  );

  await api.GET('/me');

  expect(session.store.getState()).toEqual({session: null, hasExpired: true});
});

test('a refresh that completes after sign-out restores no session', async () => {
  const {api, session} = await createExpiredSession(async () => {
    await session.signOut();
    return NEW_TOKENS;
  });

  await api.GET('/me');

  expect(session.store.getState().session).toBeNull();
});

test('sign-out deletes the stored tokens when the server is unreachable', async () => {
  const {adapters, session} = await createTestServices();

  await session.signOut();

  expect(adapters.secureStorage.items.size).toBe(0);
});

test('an account without a handle is not a member', async () => {
  const {session} = await createTestServices({
    profile: {...MEMBER_PROFILE, handle: null},
  });

  expect(selectMember(session.store.getState())).toBeNull();
});

test.each(['{"accessTo', 'null', '{}', JSON.stringify(NEW_TOKENS)])(
  'the corrupt stored session %s starts as a visitor',
  async text => {
    const adapters = createFakeAdapters();
    await adapters.secureStorage.setItem(SESSION_STORAGE_KEY, text);

    const {session} = await createTestServices({adapters, profile: null});

    expect(session.store.getState().session).toBeNull();
  },
);
