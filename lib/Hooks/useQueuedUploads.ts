import {useEffect, useEffectEvent, useState} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {
  QueuedUpload,
  UploadImage,
  UploadRecord,
} from '../../types/Uploads';
import {isPendingThemePost} from '../Helpers/uploadQueueHelper';
import {findStoredImage} from '../Services/uploadStorageService';
import {useServices} from './useServices';
import {useViewer} from './useViewer';

function useOwnUploads<Item>(
  selectItems: (uploads: QueuedUpload[]) => Item[],
): Item[] {
  const memberId = useViewer()?.id;
  return useStore(
    useServices().uploadQueue.store,
    useShallow(({uploads}) =>
      selectItems(uploads.filter(upload => upload.ownerId === memberId)),
    ),
  );
}

/** Returns the signed-in member's uploads, oldest first. A visitor has none. */
export function useQueuedUploads(): QueuedUpload[] {
  return useOwnUploads(uploads => uploads);
}

/** Returns the dates for which the member has a theme post that is not sent yet. */
export function useQueuedThemeDates(): string[] {
  return useOwnUploads(uploads =>
    uploads.filter(isPendingThemePost).map(upload => upload.localDate),
  );
}

/** Returns how much of an upload is sent, as a whole percentage. */
export function useUploadPercentage(clientUploadId: string): number {
  const {store} = useServices().uploadQueue;
  return useStore(store, ({sentFraction}) =>
    store.findUpload(clientUploadId)?.status === 'waiting'
      ? 0
      : Math.round(sentFraction * 100),
  );
}

/** Returns an upload's stored image: undefined while it loads, null if it is missing. */
export function useQueuedImage(
  upload: UploadRecord,
): UploadImage | null | undefined {
  const {adapters} = useServices();
  const [image, setImage] = useState<UploadImage | null>();
  const loadImage = useEffectEvent(() =>
    findStoredImage(adapters, upload).then(setImage, () => setImage(null)),
  );
  useEffect(() => {
    loadImage();
  }, [upload.clientUploadId]);
  return image;
}
