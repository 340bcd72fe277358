import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import {faImages} from '@fortawesome/free-solid-svg-icons/faImages';
import {useBlockMember} from '../../../lib/Hooks/useBlocks';
import Button from '../../Controls/Button';
import EmptyState from '../../Controls/EmptyState';
import PostDrawingButton from '../../Controls/PostDrawingButton';

interface Props {
  handle: string;
  isOwn: boolean;
  isBlocked?: boolean;
}

export default function EmptyGallery({handle, isOwn, isBlocked}: Props) {
  const {isPending, unblockMember} = useBlockMember();

  if (isOwn) {
    return (
      <EmptyState
        icon={faImages}
        title="Room for your drawings"
        message="Everything you post collects here, month by month.">
        <PostDrawingButton />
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
