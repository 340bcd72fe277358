import type {Account, ApiDriver} from './ApiDriver';
import type {AppDriver} from './AppDriver';

const SAMPLE_NAMES = ['pears', 'cactus', 'daisies', 'radishes', 'tulips'];

/** Creates a member who joined on the first of `postDates` and posted at noon on each. */
export async function createMemberWithPosts(
  api: ApiDriver,
  postDates: string[],
) {
  await api.setClock(`${postDates[0]}T11:00Z`);
  const account = await api.createMember('daily_ink');
  const drawings = [];
  for (const [index, date] of postDates.entries()) {
    await api.setClock(`${date}T12:00Z`);
    const image = SAMPLE_NAMES[index % SAMPLE_NAMES.length];
    drawings.push(
      await api.postDrawing(account, {image, title: `Study of ${image}`}),
    );
  }
  return {account, drawings};
}

export function getStreakHeading(app: AppDriver) {
  return app.page.getByRole('heading', {name: /day streak/});
}

export function getCalendarDay(app: AppDriver, label: string) {
  return app.page.getByLabel(label, {exact: true});
}

export async function openToday(app: AppDriver, account: Account) {
  await app.launchApp({account});
  await app.openTab('Today');
  await getStreakHeading(app).waitFor();
}
