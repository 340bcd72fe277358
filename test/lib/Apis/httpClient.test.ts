// Runs the API client on the `fetch` and `FormData` that React Native installs.
import {buildImageForm} from '../../../lib/Apis/imageForm';
import {readData} from '../../../lib/Apis/httpClient';
import {NetworkError} from '../../../lib/Helpers/errorHelper';
import {CROPPED_IMAGE} from '../../support/fakeAdapters';
import {installNativeFetch} from '../../support/nativeFetch';
import {createTestServices} from '../../support/testServices';

const UNAUTHORIZED = {status: 401, body: {code: 'unauthorized'}};
const NEW_TOKENS = {
  status: 200,
  body: {accessToken: 'access-2', refreshToken: 'refresh-2'},
};
const CREATED = {status: 201, body: {id: 'item-1'}};

async function createClient(responses) {
  const services = await createTestServices();
  return {...services, requests: installNativeFetch(responses)};
}

afterEach(() => jest.useRealTimers());

test('query parameters are encoded', async () => {
  const {api, requests} = await createClient([{status: 200, body: {}}]);

  await api.GET('/feed', {params: {query: {timeZone: 'Etc/GMT+5'}}});

  expect(requests[0].url).toBe('http://api.test/feed?timeZone=Etc%2FGMT%2B5');
});

test('a response without a body resolves', async () => {
  const {api} = await createClient([{status: 204}]);

  await expect(readData(api.DELETE('/me/avatar'))).resolves.toBeUndefined();
});

test('an error keeps its code and its Retry-After header', async () => {
  const {api} = await createClient([
    {status: 429, body: {code: 'rate_limited'}, headers: 'Retry-After: 90'},
  ]);

  await expect(readData(api.GET('/me'))).rejects.toMatchObject({
    code: 'rate_limited',
    retryAfterSeconds: 90,
  });
});

test('after a 401, a JSON body is sent again with the new token', async () => {
  const {api, requests} = await createClient([
    UNAUTHORIZED,
    NEW_TOKENS,
    CREATED,
  ]);

  const challenge = await readData(
    api.POST('/challenges', {body: {name: 'Ink'}}),
  );

  expect(challenge).toEqual(CREATED.body);
  expect(requests[2]).toEqual({
    method: 'POST',
    url: 'http://api.test/challenges',
    headers: {
      authorization: 'Bearer access-2',
      'content-type': 'application/json',
    },
    body: '{"name":"Ink"}',
  });
});

test('after a 401, a multipart body is sent again without a Content-Type', async () => {
  const {adapters, api, requests} = await createClient([
    UNAUTHORIZED,
    NEW_TOKENS,
    CREATED,
  ]);
  const form = await buildImageForm(adapters.files, CROPPED_IMAGE);

  await api.PUT('/me/avatar', {body: {}, bodySerializer: () => form});

  // The native module adds the Content-Type, with its boundary.
  expect(requests[2].headers).toEqual({authorization: 'Bearer access-2'});
  expect(requests[2].body.getParts()).toMatchObject([
    {fieldName: 'image', uri: CROPPED_IMAGE.uri, type: 'image/jpeg'},
  ]);
});

test('a request without a response is aborted after 15 seconds', async () => {
  const {api} = await createClient([]);
  jest.useFakeTimers();

  const result = api.GET('/me').catch(error => error);
  await jest.advanceTimersByTimeAsync(15_001);

  expect(await result).toBeInstanceOf(NetworkError);
});
