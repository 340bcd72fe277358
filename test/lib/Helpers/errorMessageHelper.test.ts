import {createApiError} from '../../../lib/Helpers/errorHelper';
import {getErrorMessage} from '../../../lib/Helpers/errorMessageHelper';

test.each([
  ['20', '1 minute'],
  ['900', '15 minutes'],
  ['80000', '23 hours'],
])('Retry-After %s asks for a wait of %s', (retryAfter, expectedWait) => {
  const error = createApiError(429, {code: 'rate_limited'}, retryAfter);

  expect(getErrorMessage(error)).toBe(
    `Too many tries. Please wait ${expectedWait}.`,
  );
});

test.each([{code: 'added_later'}, '<html>Bad gateway</html>', undefined])(
  'the body %j gets the generic message',
  body => {
    expect(getErrorMessage(createApiError(502, body))).toBe(
      'Something went wrong. Please try again.',
    );
  },
);
