import {focusManager} from '@tanstack/react-query';
import type {
  QueuedUpload,
  UploadDraft,
  UploadOutcome,
  UploadRecord,
} from '../../types/Uploads';
import {shouldCelebrate} from '../Helpers/uploadQueueHelper';
import {
  describePostedDrawing,
  UPLOAD_STOPPED_MESSAGE,
} from '../Helpers/uploadTextHelper';
import {selectIsOffline} from './connectivityService';
import type {CoreServices} from './coreServices';
import {selectMember} from './sessionService';
import {
  createUploadQueueStore,
  type UploadQueueStore,
} from './uploadQueueStore';
import {
  deleteStoredUpload,
  loadRecords,
  storeDraft,
} from './uploadStorageService';
import {createUploadWorker} from './uploadWorkerService';

interface AddedUpload {
  record: UploadRecord;
  /** Resolves after the first attempt, or as soon as the app is offline. */
  firstOutcome: Promise<UploadOutcome>;
}

export interface UploadQueueService {
  store: UploadQueueStore;
  /** Resolves once `draft` is stored on the device. The caller reports `firstOutcome`. */
  addUpload(draft: UploadDraft): Promise<AddedUpload>;
  retryUploads(): void;
  discardUpload(upload: QueuedUpload): Promise<void>;
  discardMemberUploads(ownerId: string): Promise<void>;
  /** Reports the outcome of an upload whose form has closed. */
  announceOutcome(outcome: UploadOutcome): void;
}

/** Restores the stored uploads and resumes those of the signed-in member. */
export async function createUploadQueueService(
  core: CoreServices,
): Promise<UploadQueueService> {
  const {adapters, connectivity, dialogs, session} = core;
  const store = createUploadQueueStore(await loadRecords(adapters));
  const worker = createUploadWorker(core, store, reportOutcome);
  const outcomeResolvers = new Map<string, (outcome: UploadOutcome) => void>();

  function announceOutcome(outcome: UploadOutcome): void {
    if (outcome.status === 'posted' && shouldCelebrate(outcome.result)) {
      store.enqueueCelebration(outcome);
    } else if (outcome.status === 'posted') {
      dialogs.showToast(describePostedDrawing(outcome.result));
    } else if (outcome.status === 'failed' || outcome.status === 'refused') {
      dialogs.showErrorToast(UPLOAD_STOPPED_MESSAGE);
    }
  }

  function reportOutcome(clientUploadId: string, outcome: UploadOutcome): void {
    const report = outcomeResolvers.get(clientUploadId) ?? announceOutcome;
    outcomeResolvers.delete(clientUploadId);
    report(outcome);
  }

  function reportWaitingIfOffline(): void {
    if (selectIsOffline(connectivity.store.getState())) {
      for (const clientUploadId of [...outcomeResolvers.keys()]) {
        reportOutcome(clientUploadId, {status: 'waiting'});
      }
    }
  }

  async function addUpload(draft: UploadDraft): Promise<AddedUpload> {
    const record = await storeDraft(adapters, draft);
    const firstOutcome = new Promise<UploadOutcome>(resolve =>
      outcomeResolvers.set(record.clientUploadId, resolve),
    );
    store.appendUpload(record);
    reportWaitingIfOffline();
    worker.sendWaitingUploads();
    return {record, firstOutcome};
  }

  async function discardUpload(upload: QueuedUpload): Promise<void> {
    if (store.findUpload(upload.clientUploadId)?.status === 'uploading') {
      worker.abortTransfer();
    }
    store.removeUpload(upload.clientUploadId);
    await deleteStoredUpload(adapters, upload);
  }

  async function discardMemberUploads(ownerId: string): Promise<void> {
    const {uploads} = store.getState();
    await Promise.all(
      uploads.filter(upload => upload.ownerId === ownerId).map(discardUpload),
    );
  }

  connectivity.store.subscribe((state, previous) => {
    if (!state.isConnected) {
      worker.abortTransfer();
    }
    reportWaitingIfOffline();
    if (
      state.isConnected !== previous.isConnected ||
      (state.isServerReachable && !previous.isServerReachable)
    ) {
      worker.restartAttempts();
    }
  });
  session.store.subscribe((state, previous) => {
    if (selectMember(state)?.id !== selectMember(previous)?.id) {
      store.setState({pendingCelebrations: []});
      worker.abortTransfer();
      worker.restartAttempts();
    }
  });
  focusManager.subscribe(isFocused => isFocused && worker.restartAttempts());
  worker.sendWaitingUploads();

  return {
    store,
    addUpload,
    retryUploads: worker.restartAttempts,
    discardUpload,
    discardMemberUploads,
    announceOutcome,
  };
}
