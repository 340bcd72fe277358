import {getSampleImagePath} from './ApiDriver';
import type {AppDriver} from './AppDriver';

/** Presses the button that opens the picker and chooses a file. The cropper stays open. */
export async function pickImage(
  app: AppDriver,
  imagePath = getSampleImagePath(),
  buttonName = 'Pick from library',
) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  await (await fileChooser).setFiles(imagePath);
}

/** Picks an image and accepts the cropper's initial selection. */
export async function selectImage(
  app: AppDriver,
  imagePath?: string,
  buttonName?: string,
) {
  await pickImage(app, imagePath, buttonName);
  await app.pressButton('Use photo');
}

/** Opens Post drawing, fills it in for the theme and `challengeNames`, and presses Post. */
export async function submitDrawing(
  app: AppDriver,
  {
    title = '',
    imagePath = getSampleImagePath(),
    challengeNames = [] as string[],
  } = {},
) {
  await app.openTab('Post');
  await selectImage(app, imagePath);
  await app.getButton('Replace picture').waitFor();
  await app.getField('Title').fill(title);
  for (const name of challengeNames) {
    await app.page.getByRole('checkbox', {name}).click();
  }
  await app.pressButton('Post');
}
