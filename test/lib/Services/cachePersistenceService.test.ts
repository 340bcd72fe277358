import {queryKeys} from '../../../lib/Helpers/queryKeyHelper';
import {createFakeAdapters} from '../../support/fakeAdapters';
import {createTestServices, MEMBER_PROFILE} from '../../support/testServices';

const TODAY_KEY = queryKeys.progress.today;

/** Runs `changeCache`, waits for the save, and returns the query client of a restarted app. */
async function restartAfter(changeCache, profile = MEMBER_PROFILE) {
  const {adapters, queryClient} = await createTestServices();
  await changeCache(queryClient);
  await jest.advanceTimersByTimeAsync(2000);
  return (await createTestServices({adapters, profile})).queryClient;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('cached data survives a restart', async () => {
  const queryClient = await restartAfter(client =>
    client.setQueryData(TODAY_KEY, {currentStreak: 3}),
  );

  expect(queryClient.getQueryData(TODAY_KEY)).toEqual({currentStreak: 3});
});

test('data whose refetch failed survives a restart', async () => {
  const queryClient = await restartAfter(client => {
    client.setQueryData(TODAY_KEY, {currentStreak: 3});
    return client.prefetchQuery({
      queryKey: TODAY_KEY,
      queryFn: () => Promise.reject(new Error()),
      staleTime: 0,
    });
  });

  expect(queryClient.getQueryState(TODAY_KEY)).toMatchObject({
    data: {currentStreak: 3},
    error: null,
  });
});

test("another member does not get the previous member's cache", async () => {
  const queryClient = await restartAfter(
    client => client.setQueryData(TODAY_KEY, {}),
    {...MEMBER_PROFILE, id: 'other'},
  );

  expect(queryClient.getQueryData(TODAY_KEY)).toBeUndefined();
});

test('admin data is not persisted', async () => {
  const queryClient = await restartAfter(client =>
    client.setQueryData(queryKeys.admin('draws'), {}),
  );

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

test('only the first three pages of a list are persisted', async () => {
  const key = queryKeys.drawingLists.feed('all');
  const pages = [1, 2, 3, 4, 5];

  const queryClient = await restartAfter(client =>
    client.setQueryData(key, {pages, pageParams: pages}),
  );

  expect(queryClient.getQueryData(key).pages).toEqual([1, 2, 3]);
});

test('only the eight newest queries of a kind are persisted', async () => {
  const queryClient = await restartAfter(client => {
    for (let index = 1; index <= 10; index++) {
      client.setQueryData(queryKeys.drawing(String(index)), index, {
        updatedAt: index,
      });
    }
  });

  expect(queryClient.getQueriesData({}).map(([, index]) => index)).toEqual([
    10, 9, 8, 7, 6, 5, 4, 3,
  ]);
});

test.each(['{"truncated', 'null', '[]'])(
  'the corrupt cache %s costs no session',
  async corruptCache => {
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(console, 'warn').mockImplementation();
    const adapters = createFakeAdapters();
    await adapters.cacheStorage.setItem('queryCache', corruptCache);

    const {session} = await createTestServices({adapters});

    expect(session.store.getState().session.profile).toEqual(MEMBER_PROFILE);
  },
);
