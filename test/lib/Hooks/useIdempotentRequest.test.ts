import {renderHook} from '@testing-library/react-native';
import {useIdempotentRequest} from '../../../lib/Hooks/useIdempotentRequest';

const resolveRequest = () => Promise.resolve();
const rejectRequest = () => Promise.reject(new Error('No response'));

test.each([
  [
    'a retry of a failed body keeps its id',
    rejectRequest,
    ['first', 'first'],
    1,
  ],
  [
    'a body that changed after a failure gets a new id',
    rejectRequest,
    ['first', 'second'],
    2,
  ],
  [
    'a repeat of a confirmed body gets a new id',
    resolveRequest,
    ['first', 'first'],
    2,
  ],
])('%s', async (_name, handleRequest, texts, expectedIdCount) => {
  const sendRequest = jest.fn(handleRequest);
  const {result} = renderHook(() => useIdempotentRequest(sendRequest));

  for (const text of texts) {
    await Promise.allSettled([result.current({text})]);
  }

  const ids = sendRequest.mock.calls.map(([body]) => body.clientRequestId);
  expect(new Set(ids).size).toBe(expectedIdCount);
});
