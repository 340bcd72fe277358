import {
  getLocalDate,
  getLocalDateTime,
} from '../../../lib/Helpers/localTimeHelper';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['America/Chicago', '2027-01-16T01:00Z', '2027-01-15'],
  ['Europe/Berlin', '2027-03-28T22:30Z', '2027-03-29'],
  ['Asia/Calcutta', '2026-12-31T18:30Z', '2027-01-01'],
])('in %s, %s is on %s', (timeZone, instant, expectedDate) => {
  expect(getLocalDate(new Date(instant), {timeZone, utcOffsetMinutes: 0})).toBe(
    expectedDate,
  );
});

test('midnight is hour 00', () => {
  const zone = {timeZone: 'Asia/Tokyo', utcOffsetMinutes: 540};

  expect(getLocalDateTime(new Date('2027-01-11T15:05Z'), zone)).toBe(
    '2027-01-12T00:05',
  );
});

test('hour 24, which Hermes on Android formats after midnight, is hour 00', () => {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockReturnValue({format: () => '01/12/2027, 24:30'});
  const zone = {timeZone: 'Asia/Colombo', utcOffsetMinutes: 0};

  expect(getLocalDateTime(new Date('2027-01-11T19:00Z'), zone)).toBe(
    '2027-01-12T00:30',
  );
});

test("a zone that the device lacks uses the server's offset", () => {
  const zone = {timeZone: 'Unknown/Zone', utcOffsetMinutes: 330};

  expect(getLocalDateTime(new Date('2027-01-11T19:00Z'), zone)).toBe(
    '2027-01-12T00:30',
  );
});
