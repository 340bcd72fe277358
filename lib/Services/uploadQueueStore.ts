import {createStore, type StoreApi} from 'zustand/vanilla';
import type {
  PostedUpload,
  QueuedUpload,
  UploadRecord,
} from '../../types/Uploads';
import {createQueuedUpload} from '../Helpers/uploadQueueHelper';

interface UploadQueueState {
  /** Every member's uploads, oldest first. */
  uploads: QueuedUpload[];
  /** The progress of the upload whose status is `uploading`, from 0 to 1. */
  sentFraction: number;
  /** The signed-in member's background posts whose celebration has not opened yet. */
  pendingCelebrations: PostedUpload[];
}

export interface UploadQueueStore extends StoreApi<UploadQueueState> {
  findUpload(clientUploadId: string): QueuedUpload | undefined;
  appendUpload(record: UploadRecord): void;
  updateUpload(clientUploadId: string, changes: Partial<QueuedUpload>): void;
  removeUpload(clientUploadId: string): void;
  enqueueCelebration(post: PostedUpload): void;
  dequeueCelebration(): void;
}

/** The queue's state in memory. */
export function createUploadQueueStore(
  records: UploadRecord[],
): UploadQueueStore {
  const store = createStore<UploadQueueState>(() => ({
    uploads: records.map(createQueuedUpload),
    sentFraction: 0,
    pendingCelebrations: [],
  }));
  const getUploads = () => store.getState().uploads;
  const setUploads = (uploads: QueuedUpload[]) => store.setState({uploads});

  return {
    ...store,
    findUpload: id => getUploads().find(upload => upload.clientUploadId === id),
    appendUpload: record =>
      setUploads([...getUploads(), createQueuedUpload(record)]),
    updateUpload: (id, changes) =>
      setUploads(
        getUploads().map(upload =>
          upload.clientUploadId === id ? {...upload, ...changes} : upload,
        ),
      ),
    removeUpload: id =>
      setUploads(getUploads().filter(upload => upload.clientUploadId !== id)),
    enqueueCelebration: post =>
      store.setState(({pendingCelebrations}) => ({
        pendingCelebrations: [...pendingCelebrations, post],
      })),
    dequeueCelebration: () =>
      store.setState(({pendingCelebrations}) => ({
        pendingCelebrations: pendingCelebrations.slice(1),
      })),
  };
}
