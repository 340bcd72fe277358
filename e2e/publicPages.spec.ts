import {MEMBER_EMAIL} from './support/ApiDriver';
import {expect, test} from './support/fixtures';

test.use({javaScriptEnabled: false});

test('a visitor goes from the home page to a drawing and its gallery', async ({
  api,
  page,
}) => {
  const artist = await api.createMember('New_Leaf');
  const drawing = await api.postDrawing(artist, {title: 'First fern'});
  const appLink = page.getByRole('link', {name: 'Open in app'});

  await page.goto(api.url);
  await page.getByRole('link', {name: 'First fern by New_Leaf'}).click();
  await expect(page.getByRole('img', {name: 'First fern'})).toHaveJSProperty(
    'naturalWidth',
    drawing.width,
  );
  await expect(appLink).toHaveAttribute(
    'href',
    `sketchtally://d/${drawing.id}`,
  );

  await page.getByRole('link', {name: 'New_Leaf 21 January 2027'}).click();
  await expect(page.getByText('First drawing')).toBeVisible();
  await expect(appLink).toHaveAttribute('href', 'sketchtally://u/New_Leaf');
});

test('a gallery pages to older drawings and back', async ({api, page}) => {
  const firstDrawing = page.getByRole('link', {name: /by moss_ink/}).first();
  await page.goto(`${api.url}/u/moss_ink`);
  const newestPath = (await firstDrawing.getAttribute('href'))!;

  await page.getByRole('link', {name: 'Older drawings'}).click();
  await expect(firstDrawing).not.toHaveAttribute('href', newestPath);

  await page.getByRole('link', {name: 'Newest', exact: true}).click();
  await expect(firstDrawing).toHaveAttribute('href', newestPath);
});

test('markup in a title is shown as typed', async ({api, page}) => {
  const title = '<b>Ink</b> & "wash"';
  const drawing = await api.postDrawing(await api.createMember('new_leaf'), {
    title,
  });

  await page.goto(`${api.url}/d/${drawing.id}`);

  await expect(page.getByRole('heading', {level: 1})).toHaveText(title);
  await expect(page).toHaveTitle(`${title} by new_leaf · Sketchtally`);
});

test('a member deletes their account with an email code', async ({
  api,
  page,
}) => {
  await page.goto(`${api.url}/delete-account`);
  await page.getByLabel('Email').fill(MEMBER_EMAIL);
  await page.getByRole('button', {name: 'Send me a code'}).click();
  await page.getByLabel('Code').fill('0');
  await page.getByRole('button', {name: 'Delete my account'}).click();
  await expect(page.getByRole('alert')).toHaveText('Code not valid');

  await page.getByLabel('Code').fill(await api.getLastCode(MEMBER_EMAIL));
  await page.getByRole('button', {name: 'Delete my account'}).click();
  await expect(page.getByRole('heading')).toHaveText('Your account is deleted');

  await page.goto(`${api.url}/u/moss_ink`);
  await expect(page.getByRole('heading')).toHaveText('Not found');
});
