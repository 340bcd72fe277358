import {TEXT_LIMITS} from '../../lib/Helpers/textHelper';
import {ADMIN_EMAIL, type ApiDriver} from './ApiDriver';

const SAMPLE_TEXT = 'Wildflower meadows and whatever grows on a windowsill. ';
const DAILY_IDEA_LIMIT = 80;

/** W is the widest letter, and a handle has no space to wrap at. */
export const LONGEST_HANDLE = 'W'.repeat(TEXT_LIMITS.handle);

export function buildLongestText(fieldName: keyof typeof TEXT_LIMITS) {
  return ''.padEnd(TEXT_LIMITS[fieldName], SAMPLE_TEXT);
}

/** Gives the seed's current theme the longest text in every field. */
export async function setLongestThemeTexts(api: ApiDriver) {
  const theme = await api.sendRequest('GET', '/themes/2027-01');
  await api.sendRequest('PATCH', `/admin/themes/${theme.id}`, {
    account: await api.signIn(ADMIN_EMAIL),
    body: {
      title: buildLongestText('themeTitle'),
      prompt: buildLongestText('themePrompt'),
      prizeDescription: buildLongestText('prizeDescription'),
      dailyIdeas: Array(31).fill(''.padEnd(DAILY_IDEA_LIMIT, SAMPLE_TEXT)),
    },
  });
}
