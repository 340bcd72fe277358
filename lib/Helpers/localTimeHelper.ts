export interface ZoneSettings {
  timeZone: string;
  /** Applies when the device's zone database lacks `timeZone`. */
  utcOffsetMinutes: number;
}

export const MILLISECONDS_PER_MINUTE = 60_000;

// Constructing a formatter crosses into native code on Hermes.
const formattersByZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formattersByZone.set(timeZone, formatter);
  return formatter;
}

/** Returns the wall-clock time of `instant` in `zone`, as `YYYY-MM-DDTHH:MM`. */
export function getLocalDateTime(instant: Date, zone: ZoneSettings): string {
  try {
    // `formatToParts` mislabels parts on iOS, so the fields are read by position.
    const [month, day, year, hour, minute] = getFormatter(zone.timeZone)
      .format(instant)
      .split(/\D+/)
      .map(field => field.padStart(2, '0'));
    // Hermes on Android formats the hour after midnight as 24, despite `h23`.
    return `${year}-${month}-${day}T${hour === '24' ? '00' : hour}:${minute}`;
  } catch {
    // iOS throws a RangeError for some valid zones, such as Asia/Kolkata.
    const offset = zone.utcOffsetMinutes * MILLISECONDS_PER_MINUTE;
    return new Date(instant.getTime() + offset).toISOString().slice(0, 16);
  }
}

/** Returns the calendar date of `instant` in `zone`, as `YYYY-MM-DD`. */
export function getLocalDate(instant: Date, zone: ZoneSettings): string {
  return getLocalDateTime(instant, zone).slice(0, 10);
}
