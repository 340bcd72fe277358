import {focusManager} from '@tanstack/react-query';
import {IDLE_TIMEOUT_MS} from '../../../lib/Apis/uploadRequest';
import {queryKeys} from '../../../lib/Helpers/queryKeyHelper';
import {createErrorResponse} from '../../support/fakeServer';
import {
  buildRefusal,
  installFakeUploadServer,
} from '../../support/fakeUploadServer';
import {createTestServices, MEMBER_PROFILE} from '../../support/testServices';
import {getUploads, queueDraft} from '../../support/uploadQueue';
import {createPendingPromise} from '../../support/waiting';

const HOUR_MS = 3_600_000;
const OTHER_PROFILE = {
  ...MEMBER_PROFILE,
  id: '00000000-0000-4000-8000-000000000002',
};

let server;
let services;

beforeEach(async () => {
  jest.useFakeTimers();
  server = installFakeUploadServer();
  services = await createTestServices();
});

async function setConnected(isConnected) {
  services.adapters.network.setConnected(isConnected);
  await jest.advanceTimersByTimeAsync(0);
}

async function signInAs(profile) {
  services.server.handlers['GET /me'] = () => profile;
  await services.session.signIn({
    accessToken: profile.id,
    refreshToken: 'refresh',
  });
  await jest.advanceTimersByTimeAsync(0);
}

function countRequests({clientUploadId}) {
  return server.requests.filter(
    ({fields}) => fields.clientUploadId === clientUploadId,
  ).length;
}

describe('a successful upload', () => {
  test('resolves the first outcome with the drawing', async () => {
    const {firstOutcome} = await queueDraft(services);
    expect(await firstOutcome).toMatchObject({
      status: 'posted',
      result: {localDate: '2027-01-13'},
    });
  });

  test('leaves no item, record or file', async () => {
    await queueDraft(services);
    expect(getUploads(services)).toEqual([]);
    expect(await services.adapters.storage.getAllKeys()).toEqual([]);
    expect(await services.adapters.files.listFileNames()).toEqual([]);
  });

  test('in the background is announced', async () => {
    await setConnected(false);
    await queueDraft(services);
    await setConnected(true);
    expect(services.dialogs.store.getState().toast.message).toBe(
      'Posted for Wednesday 13 January.',
    );
  });
});

describe('attempts', () => {
  test('time offline uses none', async () => {
    await setConnected(false);
    const {firstOutcome} = await queueDraft(services);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(await firstOutcome).toEqual({status: 'waiting'});
    expect(server.requests).toEqual([]);
  });

  test('a disconnection during the transfer uses none', async () => {
    server.respond.mockImplementation(createPendingPromise);
    await queueDraft(services);
    await setConnected(false);
    expect(getUploads(services)).toMatchObject([
      {status: 'waiting', failedAttemptCount: 0},
    ]);
  });

  test.each([
    ['an unreachable server', null],
    ['a 503', buildRefusal(503, 'service_unavailable')],
    ['a 429', buildRefusal(429, 'rate_limited')],
    ["a proxy's 404", {status: 404, body: null}],
    ["a captive portal's 200", {status: 200, body: null}],
  ])('%s uses five, and the upload is kept', async (_, response) => {
    server.respond.mockReturnValue(response);
    await queueDraft(services);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(server.requests).toHaveLength(5);
    expect(getUploads(services)).toMatchObject([{status: 'failed'}]);
  });

  test('the delay between them doubles', async () => {
    const startTime = Date.now();
    const elapsedTimes = [];
    server.respond.mockImplementation(() => {
      elapsedTimes.push(Date.now() - startTime);
      return null;
    });
    await queueDraft(services);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(elapsedTimes).toEqual([0, 2000, 6000, 14_000, 30_000]);
  });

  test('a stalled transfer times out and uses one', async () => {
    server.respond.mockImplementation(createPendingPromise);
    await queueDraft(services);
    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);
    expect(getUploads(services)).toMatchObject([
      {status: 'retrying', failedAttemptCount: 1},
    ]);
  });

  test('a slow transfer continues while it makes progress', async () => {
    server.respond.mockImplementation(createPendingPromise);
    await queueDraft(services);
    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);
    server.requests[0].emitProgress(1, 4);
    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);
    expect(services.uploadQueue.store.getState()).toMatchObject({
      sentFraction: 0.25,
      uploads: [{status: 'uploading', failedAttemptCount: 0}],
    });
  });

  test.each([
    ['Retry', () => services.uploadQueue.retryUploads()],
    ['a reconnect', () => setConnected(false).then(() => setConnected(true))],
    ['reopening the app', () => focusManager.setFocused(true)],
  ])('%s starts five new ones', async (_, restartAttempts) => {
    server.respond.mockReturnValue(null);
    const upload = await queueDraft(services);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    await restartAttempts();
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(countRequests(upload.record)).toBe(10);
  });
});

describe('a refused upload', () => {
  test.each([
    [buildRefusal(409, 'already_posted_today'), 'already_posted_today'],
    [buildRefusal(422, 'local_date_expired'), 'local_date_expired'],
    [{status: 413, body: null}, 'image_too_large'],
  ])(
    'keeps its reason across a restart: %j',
    async (response, refusalReason) => {
      server.respond.mockReturnValue(response);
      await queueDraft(services);
      const restartedServices = await createTestServices({
        adapters: services.adapters,
      });
      await jest.advanceTimersByTimeAsync(HOUR_MS);
      expect(getUploads(restartedServices)).toMatchObject([
        {status: 'refused', refusalReason},
      ]);
      expect(server.requests).toHaveLength(1);
    },
  );

  test('in the background is announced as an error', async () => {
    server.respond.mockReturnValue(buildRefusal(409, 'already_posted_today'));
    await setConnected(false);
    await queueDraft(services);
    await setConnected(true);
    expect(services.dialogs.store.getState().toast.isError).toBe(true);
  });

  test.each([
    [buildRefusal(409, 'already_posted_today'), queryKeys.progress.today],
    [buildRefusal(403, 'account_suspended'), queryKeys.profile],
  ])('with %j refreshes %j', async (response, queryKey) => {
    server.respond.mockReturnValue(response);
    services.queryClient.setQueryData(queryKey, {});
    await queueDraft(services);
    expect(services.queryClient.getQueryState(queryKey).isInvalidated).toBe(
      true,
    );
  });

  test('does not block a later one', async () => {
    server.respond.mockReturnValueOnce(buildRefusal(422, 'local_date_expired'));
    await setConnected(false);
    await queueDraft(services, {localDate: '2027-01-08'});
    await queueDraft(services, {localDate: '2027-01-13'});
    await setConnected(true);
    expect([...server.drawings.values()]).toMatchObject([
      {localDate: '2027-01-13'},
    ]);
  });
});

describe('ownership', () => {
  test('an expired access token is refreshed', async () => {
    services.server.handlers['POST /auth/refresh'] = () => ({
      accessToken: 'access-2',
      refreshToken: 'refresh-2',
    });
    server.respond.mockReturnValueOnce(buildRefusal(401, 'unauthorized'));
    const {firstOutcome} = await queueDraft(services);
    expect(await firstOutcome).toMatchObject({status: 'posted'});
    expect(server.requests[1].headers.Authorization).toBe('Bearer access-2');
  });

  test('an upload outlives an expired session and resumes at sign-in', async () => {
    services.server.handlers['POST /auth/refresh'] = () =>
      createErrorResponse(401, 'unauthorized');
    server.respond.mockReturnValueOnce(buildRefusal(401, 'unauthorized'));
    await queueDraft(services);
    expect(services.session.store.getState().hasExpired).toBe(true);
    await signInAs(MEMBER_PROFILE);
    expect(server.drawings.size).toBe(1);
  });

  test('another account never sends it', async () => {
    await setConnected(false);
    await queueDraft(services);
    await services.session.signOut();
    await signInAs(OTHER_PROFILE);
    await setConnected(true);
    expect(server.requests).toEqual([]);
  });

  test("account deletion drops only that member's uploads", async () => {
    await setConnected(false);
    await queueDraft(services);
    await queueDraft(services, {ownerId: OTHER_PROFILE.id});
    await services.uploadQueue.discardMemberUploads(MEMBER_PROFILE.id);
    expect(getUploads(services)).toMatchObject([{ownerId: OTHER_PROFILE.id}]);
    expect(await services.adapters.files.listFileNames()).toEqual([
      expect.stringContaining(OTHER_PROFILE.id),
    ]);
  });
});
