import {resolveApiUrl} from '../../../lib/Adapters/apiUrl';
import {setPlatform} from '../../support/platform';

test.each([
  ['ios', 'http://localhost:8000'],
  ['android', 'http://10.0.2.2:8000'],
] as const)('a debug build on %s defaults to %s', (os, expectedUrl) => {
  setPlatform(os);
  expect(resolveApiUrl(undefined, true)).toBe(expectedUrl);
});

test('a debug build accepts an HTTP address', () => {
  expect(resolveApiUrl('http://laptop.test:8000', true)).toBe(
    'http://laptop.test:8000',
  );
});

test('spaces and a trailing slash are dropped', () => {
  expect(resolveApiUrl(' https://api.test/ ', false)).toBe('https://api.test');
});

test.each([undefined, '', 'http://api.test'])(
  'a release build refuses API_URL=%s',
  url => {
    expect(() => resolveApiUrl(url, false)).toThrow('https:// API_URL');
  },
);
