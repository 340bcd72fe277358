import type {DateTimePickerProps} from '../../types/Adapters';

type Mode = DateTimePickerProps['mode'];

function parsePickerValue(mode: Mode, value: string): Date {
  return new Date(
    mode === 'date' ? `${value}T00:00:00Z` : `2000-01-01T${value}:00Z`,
  );
}

export function formatPickerValue(mode: Mode, date: Date): string {
  const timestamp = date.toISOString();
  return mode === 'date' ? timestamp.slice(0, 10) : timestamp.slice(11, 16);
}

/** The pickers run in UTC because Hermes keeps a stale device zone after travel. */
export function getPickerOptions(
  mode: Mode,
  value: string,
  minimumDate?: string,
) {
  return {
    mode,
    timeZoneName: 'UTC',
    value: parsePickerValue(mode, value),
    minimumDate: minimumDate
      ? parsePickerValue('date', minimumDate)
      : undefined,
  };
}
