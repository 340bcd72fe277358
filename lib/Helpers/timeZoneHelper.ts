import {
  getLocalDateTime,
  MILLISECONDS_PER_MINUTE,
  type ZoneSettings,
} from './localTimeHelper';

/** Formats "America/Argentina/Buenos_Aires" as "Buenos Aires". */
export function formatTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Returns the wall-clock time at `utcOffsetMinutes`, as `HH:MM`. */
export function formatClockTime(
  instant: Date,
  utcOffsetMinutes: number,
): string {
  return addMinutes(instant, utcOffsetMinutes).toISOString().slice(11, 16);
}

function addMinutes(instant: Date, minuteCount: number): Date {
  return new Date(instant.getTime() + minuteCount * MILLISECONDS_PER_MINUTE);
}

/** Pairs `timeZone` with the device's offset, for a zone that the server did not supply. */
export function createZoneSettings(
  timeZone: string,
  instant: Date,
): ZoneSettings {
  return {timeZone, utcOffsetMinutes: -instant.getTimezoneOffset()};
}

export function getUtcOffsetMinutes(instant: Date, zone: ZoneSettings): number {
  const wallClockTime = Date.parse(`${getLocalDateTime(instant, zone)}:00Z`);
  return (
    wallClockTime / MILLISECONDS_PER_MINUTE -
    Math.floor(instant.getTime() / MILLISECONDS_PER_MINUTE)
  );
}

/** Returns the instant at which clocks in `zone` show `time` (`HH:MM`) on `date`. */
export function getInstantAt(
  date: string,
  time: string,
  zone: ZoneSettings,
): Date {
  const wallClock = new Date(`${date}T${time}:00Z`);
  // The second step corrects an estimate on the other side of a DST change.
  const estimate = addMinutes(wallClock, -getUtcOffsetMinutes(wallClock, zone));
  return addMinutes(wallClock, -getUtcOffsetMinutes(estimate, zone));
}
