import {buildGalleryRows} from '../../../lib/Helpers/galleryHelper';
import {buildDrawing} from '../../support/drawingResponses';

function buildDrawings(localDate, count) {
  return Array.from({length: count}, () => buildDrawing({localDate}));
}

test('each month has a heading and starts a new row of three', () => {
  const rows = buildGalleryRows([
    ...buildDrawings('2027-01-04', 4),
    ...buildDrawings('2026-12-31', 3),
  ]);

  expect(rows.map(row => row.month ?? row.drawings.length)).toEqual([
    '2027-01',
    3,
    1,
    '2026-12',
    3,
  ]);
});

test('a later page leaves the keys of earlier rows unchanged', () => {
  const getKeys = count =>
    buildGalleryRows(buildDrawings('2027-01-04', count)).map(row => row.key);

  expect(getKeys(40).slice(0, getKeys(20).length)).toEqual(getKeys(20));
});

test.each([
  ['a theme post', '2027-01', 'Things that grow', 'Things that grow'],
  ['a free-draw post', '2027-01', null, 'Free draw'],
  ['only challenge posts', null, null, null],
])(
  'the heading of a month with %s',
  (_name, themeMonth, themeTitle, expectedTitle) => {
    const [heading] = buildGalleryRows([
      buildDrawing({themeMonth: null, themeTitle: null}),
      buildDrawing({themeMonth, themeTitle}),
    ]);

    expect(heading.themeTitle).toBe(expectedTitle);
  },
);
