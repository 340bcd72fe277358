import {faRightFromBracket} from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import {formatQuantity} from '../../../lib/Helpers/textHelper';
import {useQueuedUploads} from '../../../lib/Hooks/useQueuedUploads';
import {useServices} from '../../../lib/Hooks/useServices';
import {useMember} from '../../../lib/Hooks/useViewer';
import ListRow from '../../Controls/ListRow';

export default function SignOutRow() {
  const {dialogs, session} = useServices();
  const {email} = useMember();
  const queuedCount = useQueuedUploads().length;

  async function confirmSignOut(): Promise<void> {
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
  }

  return (
    <ListRow
      icon={faRightFromBracket}
      label="Sign out"
      onPress={confirmSignOut}
    />
  );
}
