import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faImages} from '@fortawesome/free-solid-svg-icons/faImages';
import {useState} from 'react';
import type {CropShape, ImageSource, LocalImage} from '../../types/Adapters';
import type {UploadImage} from '../../types/Uploads';
import {ERROR_MESSAGES} from '../Helpers/errorMessageHelper';
import {chooseUploadImage} from '../Helpers/uploadImageHelper';
import type {MenuAction} from '../Services/dialogService';
import {useServices} from './useServices';

export const IMAGE_SOURCE_BUTTONS = {
  library: {label: 'Pick from library', icon: faImages},
  camera: {label: 'Take a photo', icon: faCamera},
};

export interface ImageSelection {
  image: UploadImage | null;
  /** While this is set, show `PhotoAccessDenied`. */
  deniedSource: ImageSource | null;
  errorMessage: string | null;
  /** The picker or the cropper is open. */
  isSelecting: boolean;
  /** Library and camera, for `dialogs.showMenu`. */
  sourceActions: MenuAction[];
  /** Opens the picker, then the cropper. Cancelling either keeps the current image. */
  selectImage(source: ImageSource): Promise<void>;
  /** Reopens the cropper on the uncropped picture. Null when there is none. */
  recropImage: (() => Promise<void>) | null;
  clearImage(): void;
  dismissDenial(): void;
}

export function useImageSelection(
  shape: CropShape,
  initialImage: UploadImage | null = null,
): ImageSelection {
  const {images} = useServices().adapters;
  const [image, setImage] = useState(initialImage);
  const [original, setOriginal] = useState<LocalImage | null>(initialImage);
  const [deniedSource, setDeniedSource] = useState<ImageSource | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSelecting, setIsSelecting] = useState(false);

  async function cropImage(pickedImage: LocalImage): Promise<void> {
    const result = await images.cropImage(pickedImage, shape);
    if (result.status === 'cropped') {
      setOriginal(pickedImage);
      setImage(chooseUploadImage(pickedImage, result));
    } else if (result.status === 'denied') {
      setDeniedSource('library');
    }
  }

  async function pickImage(source: ImageSource): Promise<void> {
    const result = await images.pickImage(source);
    setDeniedSource(result.status === 'denied' ? source : null);
    if (result.status === 'picked') {
      await cropImage(result.image);
    } else if (result.status === 'unavailable') {
      setErrorMessage("The camera isn't available. Pick from your library.");
    }
  }

  async function runSelection(select: () => Promise<void>): Promise<void> {
    setErrorMessage(null);
    setIsSelecting(true);
    await select().catch(() => {
      setDeniedSource(null);
      setErrorMessage(ERROR_MESSAGES.image_not_readable);
    });
    setIsSelecting(false);
  }

  function selectImage(source: ImageSource): Promise<void> {
    return runSelection(() => pickImage(source));
  }

  return {
    image,
    deniedSource,
    errorMessage,
    isSelecting,
    sourceActions: (['library', 'camera'] as const).map(source => ({
      ...IMAGE_SOURCE_BUTTONS[source],
      onPress: () => selectImage(source),
    })),
    selectImage,
    // The cropper needs the dimensions, which a recovered upload has lost.
    recropImage:
      image && original?.width
        ? () => runSelection(() => cropImage(original))
        : null,
    clearImage: () => setImage(null),
    dismissDenial: () => setDeniedSource(null),
  };
}
