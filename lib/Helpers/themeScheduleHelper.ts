import type {ThemeResponse} from '../../types/ApiSchema';
import {addMonths} from './dateHelper';
import {formatQuantity} from './textHelper';

export function findTheme(
  themes: ThemeResponse[],
  month: string,
): ThemeResponse | undefined {
  return themes.find(theme => theme.month === month);
}

/** Returns the first month, from `month` on, that has no theme. */
export function findMonthWithoutTheme(
  themes: ThemeResponse[],
  month: string,
): string {
  return findTheme(themes, month)
    ? findMonthWithoutTheme(themes, addMonths(month, 1))
    : month;
}

/** Returns whichever of the current and the next month have no theme. */
export function listMonthsNeedingTheme(
  themes: ThemeResponse[],
  currentMonth: string,
): string[] {
  return [currentMonth, addMonths(currentMonth, 1)].filter(
    month => !findTheme(themes, month),
  );
}

export function describeIdeasAndPrize({
  dailyIdeas,
  prizeDescription,
}: ThemeResponse): string {
  const ideaSummary =
    dailyIdeas.length > 0
      ? formatQuantity(dailyIdeas.length, 'idea')
      : 'No ideas';
  return `${ideaSummary} · ${prizeDescription ? 'Prize set' : 'No prize'}`;
}
