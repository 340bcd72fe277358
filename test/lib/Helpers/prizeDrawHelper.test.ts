import {
  canRunDraw,
  describeDraw,
  getDefaultDrawMonth,
  getWinnerCountError,
} from '../../../lib/Helpers/prizeDrawHelper';

test.each(['1', '5', ' 3 ', '03'])(
  '%j is a valid count of 5 eligible members',
  text => {
    expect(getWinnerCountError(text, 5)).toBeUndefined();
  },
);

test.each(['', '0', '6', '-1', '1.5', '1e0', 'two'])(
  '%j is refused with the valid range',
  text => {
    expect(getWinnerCountError(text, 5)).toBe('Choose from 1 to 5 winners.');
  },
);

test.each([
  ['closed', 5, true],
  ['closed', 0, false],
  ['open', 5, false],
  ['drawn', 5, false],
])(
  'a %s month with %i eligible members can be drawn: %s',
  (state, eligibleCount, expected) => {
    expect(canRunDraw({state, eligibleCount})).toBe(expected);
  },
);

test('a closed month without eligible members says why it has no draw', () => {
  expect(describeDraw({state: 'closed', eligibleCount: 0}).summary).toBe(
    'Nobody drew every weekday',
  );
});

test('the default month is the latest that has closed', () => {
  const months = [
    {month: '2027-01', state: 'open'},
    {month: '2026-12', state: 'drawn'},
    {month: '2026-11', state: 'closed'},
  ];

  expect(getDefaultDrawMonth(months)).toBe('2026-12');
});

test('the default month of a new community is the open one', () => {
  expect(getDefaultDrawMonth([{month: '2027-01', state: 'open'}])).toBe(
    '2027-01',
  );
});
