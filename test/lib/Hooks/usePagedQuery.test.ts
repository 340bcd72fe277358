import {focusManager} from '@tanstack/react-query';
import {act, renderHook, waitFor} from '@testing-library/react-native';
import {usePagedQuery} from '../../../lib/Hooks/usePagedQuery';
import {createWrapper} from '../../support/renderScreen';
import {createTestServices} from '../../support/testServices';
import {waitForQueries} from '../../support/waiting';

test.each([
  [5, 5],
  [6, 0],
])(
  'returning to the app with %i loaded pages refetches %i',
  async (pageCount, expectedRequestCount) => {
    const services = await createTestServices();
    const fetchPage = jest.fn(async () => ({
      items: ['item'],
      nextCursor: 'next',
    }));
    const {result} = renderHook(
      () => usePagedQuery({queryKey: ['list'], fetchPage, staleTime: 0}),
      {wrapper: createWrapper(services)},
    );
    await waitFor(() => expect(result.current.items).toBeDefined());
    for (let index = 1; index < pageCount; index++) {
      await act(() => result.current.fetchNextPage());
    }
    fetchPage.mockClear();

    focusManager.setFocused(false);
    await act(async () => focusManager.setFocused(true));

    await waitForQueries(services);
    expect(fetchPage).toHaveBeenCalledTimes(expectedRequestCount);
  },
);
