import {readData} from '../Apis/httpClient';
import {isTransientError} from '../Helpers/errorHelper';
import type {CoreServices} from './coreServices';
import type {UploadQueueService} from './uploadQueueService';

export interface AccountDeletionService {
  /** Deletes the account, then what this device holds of it. */
  deleteAccount(memberId: string, typedHandle: string): Promise<void>;
}

export function createAccountDeletionService(
  {api, dialogs, session}: CoreServices,
  uploadQueue: UploadQueueService,
): AccountDeletionService {
  /** The member whose deletion request got no answer in the current session. */
  let unconfirmedMemberId: string | null = null;

  async function deleteLocalData(memberId: string): Promise<void> {
    await Promise.all([
      session.signOut(),
      uploadQueue.discardMemberUploads(memberId),
    ]);
    dialogs.showToast('Your account is deleted. Thanks for drawing with us.');
  }

  /** Deletion ends every session, so a refused refresh confirms an unanswered request. */
  function resolveUnconfirmedDeletion(): void {
    const state = session.store.getState();
    const memberId = unconfirmedMemberId;
    if (!memberId || state.session) {
      return;
    }
    unconfirmedMemberId = null;
    if (state.hasExpired) {
      deleteLocalData(memberId).catch(dialogs.showError);
    }
  }

  async function deleteAccount(
    memberId: string,
    typedHandle: string,
  ): Promise<void> {
    try {
      await readData(
        api.DELETE('/me', {params: {query: {handle: typedHandle}}}),
      );
    } catch (error) {
      if (isTransientError(error)) {
        unconfirmedMemberId = memberId;
        resolveUnconfirmedDeletion();
      }
      throw error;
    }
    await deleteLocalData(memberId);
  }

  session.store.subscribe(resolveUnconfirmedDeletion);
  return {deleteAccount};
}
