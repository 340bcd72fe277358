import {
  buildReportReason,
  OTHER_CATEGORY,
  REPORT_CATEGORIES,
  REPORT_DETAILS_LIMIT,
} from '../../../lib/Helpers/reportHelper';
import {TEXT_LIMITS} from '../../../lib/Helpers/textHelper';

test.each([
  ['Hateful', ' \n', 'Hateful'],
  ['Hateful', ' See the caption ', 'Hateful: See the caption'],
  [OTHER_CATEGORY, 'A photo', 'A photo'],
])(
  'category %j with details %j is sent as %j',
  (category, details, expected) => {
    expect(buildReportReason(category, details)).toBe(expected);
  },
);

test("every category with the longest details fits the server's limit", () => {
  const details = 'x'.repeat(REPORT_DETAILS_LIMIT);
  const lengths = Object.values(REPORT_CATEGORIES)
    .flat()
    .map(category => buildReportReason(category, details).length);

  expect(Math.max(...lengths)).toBeLessThanOrEqual(TEXT_LIMITS.reportReason);
});
