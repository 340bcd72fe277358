import {act, waitFor} from '@testing-library/react-native';

/** Waits until no query is fetching and the components have rendered the results. */
export async function waitForQueries({queryClient}) {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  // A zero-delay timer runs after the pending notifications to components.
  await act(() => new Promise(resolve => setTimeout(resolve)));
}

export function createPendingPromise() {
  return new Promise(() => {});
}
