import {useNavigation} from '@react-navigation/native';
import type {ChallengeResponse, ChallengeUpdate} from '../../types/ApiSchema';
import {formatDate} from '../Helpers/dateHelper';
import {useDeleteChallenge, useUpdateChallenge} from './useChallengeMutations';
import {useServices} from './useServices';

interface ChallengeActions {
  isPending: boolean;
  pauseChallenge(): void;
  resumeChallenge(): void;
  archiveChallenge(): void;
  restoreChallenge(): void;
  extendChallenge(endDate: string): void;
  /** Asks first, and closes the current screen afterwards. */
  deleteChallenge(): Promise<void>;
}

/** The one-tap changes to a challenge. Each reports its outcome in a toast. */
export function useChallengeActions(
  challenge: ChallengeResponse,
): ChallengeActions {
  const {dialogs} = useServices();
  const navigation = useNavigation();
  const update = useUpdateChallenge(challenge.id);
  const deletion = useDeleteChallenge(challenge.id);

  function sendUpdate(changes: ChallengeUpdate, successMessage: string): void {
    update
      .mutateAsync(changes)
      .then(() => dialogs.showToast(successMessage), dialogs.showError);
  }

  async function deleteChallenge(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete this challenge?',
      message:
        'Its progress is gone for good. Its drawings stay in your gallery.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(undefined, {
        onSuccess() {
          dialogs.showToast('Challenge deleted');
          navigation.goBack();
        },
        onError: dialogs.showError,
      });
    }
  }

  return {
    isPending: update.isPending || deletion.isPending,
    pauseChallenge: () => sendUpdate({status: 'paused'}, 'Challenge paused'),
    resumeChallenge: () => sendUpdate({status: 'active'}, 'Challenge resumed'),
    archiveChallenge: () =>
      sendUpdate({status: 'archived'}, 'Challenge archived'),
    restoreChallenge: () =>
      sendUpdate(
        {status: challenge.completedAt ? 'completed' : 'active'},
        'Challenge restored',
      ),
    extendChallenge: endDate =>
      sendUpdate(
        {status: 'active', endDate},
        `Extended to ${formatDate(endDate, 'dayMonth')}`,
      ),
    deleteChallenge,
  };
}
