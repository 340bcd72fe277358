import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useNavigation} from '@react-navigation/native';
import {getDeletionMessage} from '../../../lib/Helpers/drawingTextHelper';
import {useDeleteDrawing} from '../../../lib/Hooks/useDrawing';
import {useLocalDate} from '../../../lib/Hooks/useLocalDate';
import {useReportActions} from '../../../lib/Hooks/useReportActions';
import {useServices} from '../../../lib/Hooks/useServices';
import {useViewer} from '../../../lib/Hooks/useViewer';
import type {MenuAction} from '../../../lib/Services/dialogService';
import type {DrawingResponse} from '../../../types/ApiSchema';
import MenuButton from '../../Controls/MenuButton';

interface Props {
  drawing: DrawingResponse;
}

export default function DrawingMenuButton({drawing}: Props) {
  const {dialogs} = useServices();
  const navigation = useNavigation();
  const isOwner = useViewer()?.id === drawing.artist.id;
  const viewerDate = useLocalDate();
  const deletion = useDeleteDrawing(drawing.id);
  const reportActions = useReportActions(
    'drawing',
    drawing.id,
    drawing.artist,
    navigation.goBack,
  );

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete this drawing?',
      message: getDeletionMessage(drawing, viewerDate),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(undefined, {onSuccess: () => navigation.goBack()});
    }
  }

  const ownerActions: MenuAction[] = [
    {
      label: 'Edit caption and title',
      icon: faPen,
      onPress: () =>
        navigation.navigate('EditDrawing', {drawingId: drawing.id}),
    },
    {
      label: 'Delete',
      icon: faTrash,
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];

  return (
    <MenuButton
      label="Drawing options"
      isDisabled={deletion.isPending}
      menuTitle={drawing.title || 'Drawing'}
      actions={isOwner ? ownerActions : reportActions}
    />
  );
}
