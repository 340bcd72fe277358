import {
  formatClockTime,
  formatTimeZoneCity,
  getInstantAt,
  getUtcOffsetMinutes,
} from '../../../lib/Helpers/timeZoneHelper';

test.each([
  ['Europe/Lisbon', 'Lisbon'],
  ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
  ['UTC', 'UTC'],
])('the city of %s is %s', (timeZone, expectedCity) => {
  expect(formatTimeZoneCity(timeZone)).toBe(expectedCity);
});

test('the clock time applies a fractional-hour offset across midnight', () => {
  expect(formatClockTime(new Date('2027-01-13T20:00:00Z'), 345)).toBe('01:45');
});

test('the offset ignores seconds', () => {
  const zone = {timeZone: 'America/St_Johns', utcOffsetMinutes: 0};
  expect(getUtcOffsetMinutes(new Date('2027-01-13T12:00:59Z'), zone)).toBe(
    -210,
  );
});

test.each([
  ['Europe/Berlin', '2027-03-26', '18:00', '2027-03-26T17:00Z'],
  ['Europe/Berlin', '2027-03-29', '18:00', '2027-03-29T16:00Z'],
  ['Pacific/Kiritimati', '2027-01-11', '00:00', '2027-01-10T10:00Z'],
  // Cairo skips from 00:00 to 01:00 on Friday 2027-04-30.
  ['Africa/Cairo', '2027-04-29', '23:30', '2027-04-29T21:30Z'],
  ['Africa/Cairo', '2027-04-30', '00:30', '2027-04-29T22:30Z'],
])('in %s, %s %s is %s', (timeZone, date, time, expectedInstant) => {
  expect(getInstantAt(date, time, {timeZone, utcOffsetMinutes: 0})).toEqual(
    new Date(expectedInstant),
  );
});

test("a zone that the device lacks uses the server's offset", () => {
  const zone = {timeZone: 'Asia/Unlisted', utcOffsetMinutes: 330};
  expect(getInstantAt('2027-01-13', '18:00', zone)).toEqual(
    new Date('2027-01-13T12:30Z'),
  );
});
