import {
  buildChallengeRequest,
  buildTemplateValues,
  getDateRangeError,
  getTargetError,
  MAX_CHALLENGE_TARGET,
  shiftEndDate,
} from '../../../lib/Helpers/challengeFormHelper';
import openapi from '../../../server/openapi.json';

const INK_VALUES = buildTemplateValues('ink', '2027-01-13');

test("the largest target equals the server's", () => {
  const {target} = openapi.components.schemas.ChallengeCreation.properties;

  expect(MAX_CHALLENGE_TARGET).toBe(target.maximum);
});

test('the daily template spans exactly its target', () => {
  expect(INK_VALUES).toMatchObject({target: '31', endDate: '2027-02-12'});
});

test.each(['1000', ' 1000 ', '1,000', '1.000', '1 000', '01000'])(
  '"%s" is the target 1000',
  target => {
    expect(buildChallengeRequest({...INK_VALUES, target}).target).toBe(1000);
  },
);

test.each(['', '0', '1001', '-5', '2.5', '1e2', 'ten'])(
  'the target "%s" is refused',
  target => {
    expect(getTargetError(target)).toBe('Enter a whole number from 1 to 1000.');
  },
);

test.each([{}, {target: '32', type: 'count'}, {target: '32', endDate: null}])(
  'the date range of %j is valid',
  fields => {
    expect(getDateRangeError({...INK_VALUES, ...fields})).toBeUndefined();
  },
);

test.each([
  [{target: '32'}, 'cover only 31 days'],
  [{endDate: '2027-01-12'}, 'before the start date'],
])(
  'the date range of %j is refused with its cause',
  (fields, expectedCause) => {
    expect(getDateRangeError({...INK_VALUES, ...fields})).toContain(
      expectedCause,
    );
  },
);

test('moving the start date keeps the length', () => {
  expect(shiftEndDate(INK_VALUES, '2027-10-01')).toBe('2027-10-31');
});
