import {getDeletionMessage} from '../../../lib/Helpers/drawingTextHelper';
import {buildDrawing} from '../../support/drawingResponses';

test.each([
  ["today's theme post", {}, /^Today reopens/],
  [
    'an earlier theme post',
    {localDate: '2027-01-12'},
    /^That day still counts/,
  ],
  ['a challenge post', {themeMonth: null}, /^Its likes/],
  ['a removed theme post', {status: 'removed'}, /^Its likes/],
])(
  'names the effect of deleting %s',
  (_description, overrides, expectedPattern) => {
    expect(getDeletionMessage(buildDrawing(overrides), '2027-01-13')).toMatch(
      expectedPattern,
    );
  },
);
