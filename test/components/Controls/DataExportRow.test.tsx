import {act, screen, userEvent} from '@testing-library/react-native';
import DataExportRow from '../../../components/Controls/DataExportRow';
import {renderScreen} from '../../support/renderScreen';
import {createTestServices} from '../../support/testServices';

/** Presses the row. The download stays pending until the test settles it. */
async function startDownload() {
  const services = await createTestServices();
  const download = {};
  services.adapters.files.downloadFile.mockImplementation(
    options =>
      new Promise((resolve, reject) =>
        Object.assign(download, options, {resolve, reject}),
      ),
  );
  renderScreen(<DataExportRow />, services);
  await userEvent.press(screen.getByText('Download my data'));
  return download;
}

test('progress is shown in megabytes', async () => {
  const download = await startDownload();

  act(() => download.onProgress(12_000_000, 48_000_000));

  expect(screen.getByText('12.0 of 48.0 MB')).toBeOnTheScreen();
});

test('cancelling aborts the download without an error', async () => {
  const download = await startDownload();

  await userEvent.press(screen.getByLabelText('Cancel download'));
  await act(async () => download.reject(new Error('Aborted')));

  expect(download.signal.aborted).toBe(true);
  expect(screen.getByRole('button')).toHaveTextContent('Download my data');
});

test('an interrupted download offers another try', async () => {
  const download = await startDownload();

  await act(async () => download.reject(new Error('Connection lost')));

  expect(screen.getByText(/The download didn't finish/)).toBeOnTheScreen();
  expect(screen.getByText('Try again')).toBeOnTheScreen();
});

test('a rate limit is explained', async () => {
  const download = await startDownload();

  await act(async () => download.resolve({statusCode: 429, uri: ''}));

  expect(screen.getByText(/Too many tries/)).toBeOnTheScreen();
});
