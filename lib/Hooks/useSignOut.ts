import {formatQuantity} from '../Helpers/textHelper';
import {useQueuedUploads} from './useQueuedUploads';
import {useServices} from './useServices';
import {useMember} from './useViewer';

/** Returns a function that signs the member out after a confirmation. */
export function useSignOut(): () => Promise<void> {
  const {dialogs, session} = useServices();
  const {email} = useMember();
  const queuedCount = useQueuedUploads().length;

  return async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Sign out?',
      message:
        queuedCount > 0
          ? `${formatQuantity(queuedCount, 'unposted drawing')} will wait on this phone until you sign in again with ${email}.`
          : `Your drawings stay in your gallery. Sign in again with ${email}.`,
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) {
      await session.signOut().catch(dialogs.showError);
    }
  };
}
