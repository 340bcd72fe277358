import {screen, userEvent, waitFor} from '@testing-library/react-native';
import DeleteAccountModal from '../../../components/Modals/DeleteAccountModal';
import {useViewer} from '../../../lib/Hooks/useViewer';
import {renderScreen} from '../../support/renderScreen';
import {createTestServices} from '../../support/testServices';
import {createPendingPromise} from '../../support/waiting';

/** Unmounts the modal on sign-out, as the navigator does. */
function MemberOnlyModal() {
  return useViewer() && <DeleteAccountModal />;
}

async function renderModal(
  handlers = {'DELETE /me': () => new Response(null, {status: 204})},
) {
  const services = await createTestServices({handlers});
  renderScreen(<MemberOnlyModal />, services);
  return services;
}

async function submitHandle(text) {
  await userEvent.paste(screen.getByLabelText(/to confirm/), text);
  await userEvent.press(screen.getByLabelText('Delete my account'));
}

test.each(['moss_ink', ' Moss_Ink ', '@moss_ink'])(
  '"%s" deletes the account and signs out',
  async text => {
    const {session} = await renderModal();

    await submitHandle(text);

    await waitFor(() => expect(session.store.getState().session).toBeNull());
  },
);

test('a wrong handle sends no request', async () => {
  const {server} = await renderModal();

  await submitHandle('moss');

  await screen.findByText("That isn't your handle.");
  expect(server.getRequests('DELETE /me')).toEqual([]);
});

test('a failed deletion keeps the member signed in', async () => {
  const {session} = await renderModal({});

  await submitHandle('moss_ink');

  await screen.findByText(/couldn't reach Sketchtally/);
  expect(session.store.getState().session).not.toBeNull();
});

test('deletion waits for a running export', async () => {
  const {adapters} = await renderModal();
  adapters.files.downloadFile.mockReturnValue(createPendingPromise());

  await userEvent.press(screen.getByText('Download my data'));

  expect(screen.getByLabelText('Delete my account')).toBeDisabled();
});
