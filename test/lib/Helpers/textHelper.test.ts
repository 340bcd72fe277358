import {
  countCharacters,
  formatCompactCount,
  getLengthError,
  TEXT_LIMITS,
} from '../../../lib/Helpers/textHelper';
import openApi from '../../../server/openapi.json';

function getMaxLength(schemaName, fieldName) {
  return openApi.components.schemas[schemaName].properties[fieldName].maxLength;
}

test("TEXT_LIMITS equals the server's limits", () => {
  expect(TEXT_LIMITS).toEqual({
    bio: openApi.components.schemas.ProfileUpdate.properties.bio.anyOf[0]
      .maxLength,
    caption: getMaxLength('DrawingForm', 'caption'),
    challengeName: getMaxLength('ChallengeCreation', 'name'),
    comment: getMaxLength('CommentRequest', 'body'),
    handle: getMaxLength('HandleSelection', 'handle'),
    prizeDescription: getMaxLength('ThemeCreation', 'prizeDescription'),
    reportReason: getMaxLength('ReportCreation', 'reason'),
    themePrompt: getMaxLength('ThemeCreation', 'prompt'),
    themeTitle: getMaxLength('ThemeCreation', 'title'),
    title: getMaxLength('DrawingForm', 'title'),
  });
});

test('a title of 60 emoji is accepted', () => {
  expect(getLengthError('🎨'.repeat(60), TEXT_LIMITS.title)).toBeUndefined();
});

test('a title of 61 emoji is refused', () => {
  expect(getLengthError('🎨'.repeat(61), TEXT_LIMITS.title)).toBe(
    'Too long by 1 character.',
  );
});

test('CRLF counts as one character', () => {
  expect(countCharacters('a\r\nb')).toBe(3);
});

test('surrounding white space is not counted', () => {
  expect(countCharacters(' \u00a0ink\n')).toBe(3);
});

test.each([
  [999, '999'],
  [1299, '1.2k'],
  [999_999, '999k'],
  [2_500_000, '2.5M'],
])('%d is abbreviated as %s', (count, expectedText) => {
  expect(formatCompactCount(count)).toBe(expectedText);
});
