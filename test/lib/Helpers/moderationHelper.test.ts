import {listActionHistory} from '../../../lib/Helpers/moderationHelper';

const TOKYO = {timeZone: 'Asia/Tokyo', utcOffsetMinutes: 540};
const REMOVAL = {
  type: 'remove',
  adminHandle: 'ada',
  createdAt: '2027-01-13T16:30:00Z',
  undoneAt: null,
};

test("an action's time is shown in the viewer's zone", () => {
  expect(listActionHistory(REMOVAL, TOKYO)).toEqual([
    'Removed by ada, 14 Jan 2027, 01:30',
  ]);
});

test('an undo by a deleted admin is attributed to a former admin', () => {
  const action = {
    ...REMOVAL,
    undoneByHandle: null,
    undoneAt: '2027-01-14T00:00:00Z',
  };

  expect(listActionHistory(action, TOKYO)[1]).toBe(
    'Restored by a former admin, 14 Jan 2027, 09:00',
  );
});
