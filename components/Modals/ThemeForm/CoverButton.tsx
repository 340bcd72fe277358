import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import type {ImageSelection} from '../../../lib/Hooks/useImageSelection';
import {useServices} from '../../../lib/Hooks/useServices';
import Button from '../../Controls/Button';
import InlineError from '../../Controls/InlineError';

interface Props {
  selection: ImageSelection;
  hasCover: boolean;
  onRemove(): void;
}

export default function CoverButton({selection, hasCover, onRemove}: Props) {
  const {dialogs} = useServices();
  const removeAction = {
    label: 'Remove cover',
    icon: faTrash,
    isDestructive: true,
    onPress: onRemove,
  };
  const actions = hasCover
    ? [...selection.sourceActions, removeAction]
    : selection.sourceActions;
  return (
    <>
      <Button
        label={hasCover ? 'Change cover' : 'Add a cover'}
        icon={faImage}
        variant="secondary"
        isCompact
        isLoading={selection.isSelecting}
        onPress={() => dialogs.showMenu('Cover', actions)}
      />
      <InlineError message={selection.errorMessage} />
    </>
  );
}
