import {
  extractCode,
  getEmailError,
  getHandleError,
} from '../../../lib/Helpers/signInHelper';

test.each([
  '482916',
  ' 482 916\n',
  '4 8 2 9 1 6',
  '482-916',
  '４８２９１６',
  'Your 6-digit code is 482916.',
])('extractCode reads %j', text => {
  expect(extractCode(text)).toBe('482916');
});

test.each(['ab', 'moss ink', 'möss', '@moss'])(
  'the handle %j is refused',
  handle => {
    expect(getHandleError(handle)).toBeDefined();
  },
);

test('a handle of letters, digits and underscores is accepted', () => {
  expect(getHandleError('Ink_1')).toBeUndefined();
});

test.each(['moss', 'moss@example', 'moss ink@example.com'])(
  'the address %j is refused',
  email => {
    expect(getEmailError(email)).toBeDefined();
  },
);
