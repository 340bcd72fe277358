import {MEMBER_EMAIL} from './support/ApiDriver';
import {expect, test} from './support/fixtures';
import {pauseNextRequest} from './support/networkFaults';
import {requestCode, signInWithCode} from './support/signInSteps';

test.beforeEach(async ({app}) => {
  await app.launchApp();
  await app.openTab('Post');
});

test('a visitor who taps Post reaches the form after joining', async ({
  api,
  app,
}) => {
  await signInWithCode(app, api, 'new@example.com');
  await app.getField('Handle').fill(' Ink_1 ');
  await app.pressButton('Start drawing');

  await expect(app.getButton('Pick from library')).toBeVisible();
});

test('an address with capitals and spaces signs in to the same account', async ({
  api,
  app,
}) => {
  await signInWithCode(app, api, ' Moss@Example.com ');

  await expect(app.getButton('Pick from library')).toBeVisible();
});

test('a handle that differs only in case is taken', async ({api, app}) => {
  await signInWithCode(app, api, 'new@example.com');
  await app.getField('Handle').fill('MOSS_INK');
  await app.pressButton('Start drawing');

  await expect(app.getText('That handle is taken. Try another.')).toBeVisible();
});

test('joining resumes at the handle after a restart', async ({api, app}) => {
  await signInWithCode(app, api, 'new@example.com');
  await app.getField('Handle').waitFor();

  await app.launchApp();
  await app.openTab('Post');

  await expect(app.getField('Handle')).toBeVisible();
});

async function doubleTapButton(app) {
  await app.getButton('Send me a code').dblclick();
}

async function pressEnterTwice(app) {
  await app.getField('Email').press('Enter');
  await app.getField('Email').press('Enter');
}

for (const [name, submitTwice] of [
  ['a double tap', doubleTapButton],
  ['pressing Enter twice', pressEnterTwice],
]) {
  test(`${name} requests one code`, async ({app, page}) => {
    const urlPattern = /request-code$/;
    const resumeRequest = await pauseNextRequest(page, 'POST', urlPattern);
    const urls = [];
    page.on('request', request => urls.push(request.url()));
    await app.getField('Email').fill(MEMBER_EMAIL);

    await submitTwice(app);
    resumeRequest();

    await app.getField('Code').waitFor();
    expect(urls.filter(url => urlPattern.test(url))).toHaveLength(1);
  });
}

test('an unreachable server keeps the address for "Try again"', async ({
  app,
}) => {
  await app.setOffline(true);
  await requestCode(app, MEMBER_EMAIL);
  await app.getButton('Try again').waitFor();

  await app.setOffline(false);
  await app.pressButton('Try again');

  await expect(app.getText(MEMBER_EMAIL)).toBeVisible();
});

test('five wrong codes bring the wait message, for the right code too', async ({
  api,
  app,
}) => {
  await requestCode(app, MEMBER_EMAIL);
  await app.getField('Code').waitFor();
  const code = await api.getLastCode(MEMBER_EMAIL);
  const wrongCode = code === '000000' ? '000001' : '000000';
  for (let attempt = 0; attempt < 5; attempt++) {
    await app.getField('Code').fill(wrongCode);
    await app.getText('Code not valid').waitFor();
    await app.getField('Code').clear();
    await app.getText('Code not valid').waitFor({state: 'hidden'});
  }

  await app.getField('Code').fill(code);

  await expect(
    app.getText('Too many tries. Please wait 15 minutes.'),
  ).toBeVisible();
});
