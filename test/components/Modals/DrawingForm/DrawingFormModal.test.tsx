import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import DrawingFormModal from '../../../../components/Modals/DrawingForm/DrawingFormModal';
import {renderScreen} from '../../../support/renderScreen';
import {
  createTestServices,
  MEMBER_PROFILE,
} from '../../../support/testServices';
import {buildToday} from '../../../support/todayResponses';
import {getUploads} from '../../../support/uploadQueue';

const PALETTE_EMOJI = '\u{1F3A8}';

let services;

beforeEach(async () => {
  services = await createTestServices({
    profile: {...MEMBER_PROFILE, timeZone: 'America/Chicago'},
    handlers: {'GET /me/today': () => buildToday({theme: null})},
  });
  services.adapters.clock.setCurrentTime('2027-01-14T01:00:00Z');
  services.adapters.network.setConnected(false);
  renderScreen(<DrawingFormModal route={{}} />, services);
  await screen.findByText('Free draw');
});

async function addPicture() {
  fireEvent.press(screen.getByRole('button', {name: 'Pick from library'}));
  await screen.findByRole('button', {name: 'Replace picture'});
}

function pressPost() {
  fireEvent.press(screen.getByRole('button', {name: 'Post'}));
}

function waitForUpload(expectedUpload) {
  return waitFor(() =>
    expect(getUploads(services)).toMatchObject([expectedUpload]),
  );
}

test("a picture alone is queued for the theme on the member's local date", async () => {
  await addPicture();
  pressPost();
  await waitForUpload({themeTicked: true, localDate: '2027-01-13'});
});

test('a picture is required', async () => {
  pressPost();
  expect(await screen.findByText(/Add a picture/)).toBeOnTheScreen();
});

test('one "Counts for" option is required', async () => {
  await addPicture();
  fireEvent.press(screen.getByRole('checkbox', {name: /Free draw/}));
  pressPost();
  await screen.findByText(/something for this drawing to count for/);
  expect(getUploads(services)).toEqual([]);
});

test('a title of 60 code points is accepted', async () => {
  await addPicture();
  fireEvent.changeText(
    screen.getByLabelText('Title'),
    PALETTE_EMOJI.repeat(60),
  );
  pressPost();
  await waitForUpload({title: PALETTE_EMOJI.repeat(60)});
});

test('a title of 61 code points is refused', async () => {
  await addPicture();
  fireEvent.changeText(
    screen.getByLabelText('Title'),
    PALETTE_EMOJI.repeat(61),
  );
  pressPost();
  await screen.findByText('Too long by 1 character.');
  expect(getUploads(services)).toEqual([]);
});

test('pressing Post twice queues one upload', async () => {
  await addPicture();
  pressPost();
  pressPost();
  await screen.findByText('Uploading your drawing');
  expect(getUploads(services)).toHaveLength(1);
});

test('the form keeps its input when the device cannot store it', async () => {
  jest
    .spyOn(services.adapters.files, 'storeFile')
    .mockRejectedValue(new Error('Disk full'));
  await addPicture();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Fern');
  pressPost();
  await screen.findByText(/Free up some space/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Fern');
});
