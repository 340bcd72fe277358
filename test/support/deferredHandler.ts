import {act, cleanup, waitFor} from '@testing-library/react-native';
import {createErrorResponse} from './fakeServer';

const resolverQueues = [];

// An unanswered request's timeout would keep the Jest process alive.
afterEach(() => {
  cleanup();
  for (const resolve of resolverQueues.splice(0).flat()) {
    resolve(createErrorResponse(404, 'not_found'));
  }
});

/** Creates a fake-server handler whose requests wait until the test answers them, oldest first. */
export function createDeferredHandler() {
  const resolvers = [];
  resolverQueues.push(resolvers);
  return {
    handleRequest: () => new Promise(resolve => resolvers.push(resolve)),
    async sendResponse(response) {
      await waitFor(() => expect(resolvers).not.toHaveLength(0));
      await act(async () => resolvers.shift()(response));
    },
  };
}
