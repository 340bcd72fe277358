import {waitFor} from '@testing-library/react-native';
import {NetworkError} from '../../../lib/Helpers/errorHelper';
import {createErrorResponse} from '../../support/fakeServer';
import {createTestServices, MEMBER_PROFILE} from '../../support/testServices';
import {buildDraft, getUploads} from '../../support/uploadQueue';

let services;

const refuseToken = () => createErrorResponse(401, 'unauthorized');

function deleteAccount() {
  return services.accountDeletion.deleteAccount(MEMBER_PROFILE.id, 'moss_ink');
}

beforeEach(async () => {
  services = await createTestServices({
    handlers: {'GET /me': refuseToken, 'POST /auth/refresh': refuseToken},
  });
  services.adapters.network.setConnected(false);
  await services.uploadQueue.addUpload(buildDraft());
});

describe('after a lost response', () => {
  beforeEach(() => expect(deleteAccount()).rejects.toThrow(NetworkError));

  test('a refused refresh completes the deletion', async () => {
    await services.api.GET('/me');

    await waitFor(() =>
      expect(services.dialogs.store.getState().toast.message).toMatch(
        'Your account is deleted',
      ),
    );
    expect(services.session.store.getState().hasExpired).toBe(false);
    expect(getUploads(services)).toEqual([]);
  });

  test('signing out keeps the queued uploads', async () => {
    await services.session.signOut();

    expect(getUploads(services)).toHaveLength(1);
  });
});

test('a session that expired before the request keeps the queued uploads', async () => {
  services.server.handlers['DELETE /me'] = refuseToken;

  await expect(deleteAccount()).rejects.toMatchObject({status: 401});

  expect(getUploads(services)).toHaveLength(1);
});
