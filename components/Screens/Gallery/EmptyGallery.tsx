import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faImages} from '@fortawesome/free-solid-svg-icons/faImages';
import {useBlockMember} from '../../../lib/Hooks/useBlocks';
import {useOpenDrawingForm} from '../../../lib/Hooks/useOpenDrawingForm';
import Button from '../../Controls/Button';
import EmptyState from '../../Controls/EmptyState';

interface Props {
  handle: string;
  isOwn: boolean;
  isBlocked?: boolean;
}

export default function EmptyGallery({handle, isOwn, isBlocked}: Props) {
  const openDrawingForm = useOpenDrawingForm();
  const {isPending, unblockMember} = useBlockMember();

  if (isOwn) {
    return (
      <EmptyState
        icon={faImages}
        title="Room for your drawings"
        message="Everything you post collects here, month by month.">
        <Button
          label="Post a drawing"
          icon={faCamera}
          onPress={openDrawingForm}
        />
      </EmptyState>
    );
  }
  if (isBlocked) {
    return (
      <EmptyState
        icon={faBan}
        tone="neutral"
        title="You blocked this member"
        message="Unblock them to see their drawings again.">
        <Button
          label="Unblock"
          variant="secondary"
          isLoading={isPending}
          onPress={() => unblockMember(handle)}
        />
      </EmptyState>
    );
  }
  // A viewer whom the member blocked gets this state too.
  return (
    <EmptyState
      icon={faImages}
      title="No drawings to show"
      message={`Drawings by ${handle} appear here.`}
    />
  );
}
