import createClient, {type Client} from 'openapi-fetch';
import type {paths} from '../../types/ApiSchema';
import {createApiError, NetworkError} from '../Helpers/errorHelper';

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;
export type SendRequest = (request: Request) => Promise<Response>;

/** Sends `request`, rejecting with a `NetworkError` when no response arrives in time. */
export async function fetchWithTimeout(request: Request): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await fetch(request, {signal: controller.signal});
  } catch (error) {
    throw new NetworkError(`No response to method=${request.method}: ${error}`);
  } finally {
    clearTimeout(timer);
  }
}

export function createApiClient(
  apiUrl: string,
  sendRequest: SendRequest,
): ApiClient {
  return createClient<paths>({baseUrl: apiUrl, fetch: sendRequest});
}

/** Returns the body of a successful API call and throws an `ApiError` otherwise. */
export async function readData<Body>(
  call: Promise<{data?: Body; error?: unknown; response: Response}>,
): Promise<Body> {
  const {data, error, response} = await call;
  if (!response.ok) {
    throw createApiError(
      response.status,
      error,
      response.headers.get('Retry-After'),
    );
  }
  return data as Body;
}
