import {act, renderHook, waitFor} from '@testing-library/react-native';
import {useExpiryWarningSync} from '../../../lib/Hooks/useExpiryWarningSync';
import {installFakeUploadServer} from '../../support/fakeUploadServer';
import {createWrapper} from '../../support/renderScreen';
import {createTestServices} from '../../support/testServices';
import {buildDraft} from '../../support/uploadQueue';

let services;

function waitForTriggerTimes(expectedTimes) {
  return waitFor(() =>
    expect(
      [...services.adapters.notifications.scheduled.values()].map(
        ({triggerTime}) => triggerTime.toISOString(),
      ),
    ).toEqual(expectedTimes),
  );
}

beforeEach(async () => {
  installFakeUploadServer();
  services = await createTestServices();
  services.adapters.network.setConnected(false);
  await services.uploadQueue.addUpload(buildDraft({localDate: '2027-01-12'}));
  renderHook(useExpiryWarningSync, {wrapper: createWrapper(services)});
  await waitForTriggerTimes(['2027-01-13T21:00:00.000Z']);
});

test('only a theme post gets an expiry warning', async () => {
  await act(async () => {
    await services.uploadQueue.addUpload(
      buildDraft({localDate: '2027-01-13', themeTicked: false}),
    );
    await services.uploadQueue.addUpload(buildDraft({localDate: '2027-01-14'}));
  });
  await waitForTriggerTimes([
    '2027-01-13T21:00:00.000Z',
    '2027-01-15T21:00:00.000Z',
  ]);
});

test('sending the upload cancels its warning', async () => {
  await act(async () => services.adapters.network.setConnected(true));
  await waitForTriggerTimes([]);
});

test('signing out cancels the warning', async () => {
  await act(() => services.session.signOut());
  await waitForTriggerTimes([]);
});
