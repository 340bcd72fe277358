import {useRef} from 'react';
import {v4 as generateUuid} from 'uuid';

/**
 * Wraps `sendRequest` so that retries of one body share a `clientRequestId`.
 * The server then creates nothing twice when a response is lost.
 */
export function useIdempotentRequest<
  Body extends {clientRequestId?: string | null},
  Result,
>(
  sendRequest: (body: Body) => Promise<Result>,
): (body: Body) => Promise<Result> {
  const unconfirmedIdsByBody = useRef(new Map<string, string>());

  return async body => {
    const serializedBody = JSON.stringify(body);
    const clientRequestId =
      unconfirmedIdsByBody.current.get(serializedBody) ?? generateUuid();
    unconfirmedIdsByBody.current.set(serializedBody, clientRequestId);
    const result = await sendRequest({...body, clientRequestId});
    unconfirmedIdsByBody.current.delete(serializedBody);
    return result;
  };
}
