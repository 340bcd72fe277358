import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {useNavigation} from '@react-navigation/native';
import type {QueuedUpload, UploadImage} from '../../types/Uploads';
import {getDisplayTitle} from '../Helpers/drawingTextHelper';
import {getFileExtension} from '../Helpers/uploadRecordHelper';
import type {MenuAction} from '../Services/dialogService';
import {useServices} from './useServices';

interface QueuedUploadActions {
  editUpload(): void;
  retryUpload(): void;
  confirmDiscard(): void;
  showMenu(): void;
}

export function useQueuedUploadActions(
  upload: QueuedUpload,
  image: UploadImage | null | undefined,
): QueuedUploadActions {
  const {adapters, dialogs, uploadQueue} = useServices();
  const navigation = useNavigation();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Discard this drawing?',
      message: "It hasn't been posted, and Sketchtally won't keep a copy.",
      confirmLabel: 'Discard drawing',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) {
      await uploadQueue.discardUpload(upload).catch(dialogs.showError);
    }
  }

  function shareImage({uri, mimeType}: UploadImage): void {
    const fileName = `drawing-${upload.localDate}.${getFileExtension(upload)}`;
    adapters.sharing
      .shareFile(uri, fileName, mimeType)
      .catch(dialogs.showError);
  }

  function showMenu(): void {
    const actions: MenuAction[] = [
      {
        label: 'Discard',
        icon: faTrashCan,
        isDestructive: true,
        onPress: confirmDiscard,
      },
    ];
    if (image) {
      actions.unshift({
        label: 'Save a copy',
        icon: faArrowUpFromBracket,
        onPress: () => shareImage(image),
      });
    }
    dialogs.showMenu(getDisplayTitle(upload), actions);
  }

  return {
    editUpload: () =>
      navigation.navigate('DrawingForm', {
        clientUploadId: upload.clientUploadId,
      }),
    retryUpload: uploadQueue.retryUploads,
    confirmDiscard,
    showMenu,
  };
}
