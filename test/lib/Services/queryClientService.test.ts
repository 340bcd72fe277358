import {createApiError, NetworkError} from '../../../lib/Helpers/errorHelper';
import {createTestServices} from '../../support/testServices';

const SERVER_ERROR = createApiError(503, {code: 'service_unavailable'});

test.each([
  ['a server error with cached data', true, SERVER_ERROR, {}],
  ['a server error without cached data', false, SERVER_ERROR, undefined],
  ['a network error with cached data', false, new NetworkError(), {}],
])('%s shows a toast: %s', async (_name, expected, error, initialData) => {
  const {dialogs, queryClient} = await createTestServices();

  await queryClient.prefetchQuery({
    queryKey: ['test'],
    queryFn: () => Promise.reject(error),
    initialData,
    retry: false,
    staleTime: 0,
  });

  expect(dialogs.store.getState().toast !== null).toBe(expected);
});
