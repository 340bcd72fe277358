import type {QueuedUpload, UploadOutcome} from '../../types/Uploads';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {
  getRefusalReason,
  getRetryDelayMs,
  MAX_ATTEMPT_COUNT,
} from '../Helpers/uploadQueueHelper';
import type {CoreServices} from './coreServices';
import {
  invalidateDerivedQueries,
  invalidateOwnDrawingQueries,
} from './queryRefreshService';
import {selectMember} from './sessionService';
import type {UploadQueueStore} from './uploadQueueStore';
import {deleteStoredUpload, saveRecord} from './uploadStorageService';
import {transferUpload} from './uploadTransferService';

interface UploadWorker {
  /** Sends the signed-in member's waiting uploads, one at a time, while connected. */
  sendWaitingUploads(): void;
  /** Gives every upload that is not refused a new series of attempts. */
  restartAttempts(): void;
  /** Stops the transfer in progress without counting it as an attempt. */
  abortTransfer(): void;
}

/**
 * An upload whose outcome cannot be stored is sent again at the next launch,
 * and the server answers a repeated `clientUploadId` the same way.
 */
function ignoreStorageError(): void {}

export function createUploadWorker(
  core: CoreServices,
  store: UploadQueueStore,
  onOutcome: (clientUploadId: string, outcome: UploadOutcome) => void,
): UploadWorker {
  const {adapters, connectivity, queryClient, session} = core;
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let activeTransfer: AbortController | null = null;

  async function sendWaitingUploads(): Promise<void> {
    const memberId = selectMember(session.store.getState())?.id;
    const upload = store
      .getState()
      .uploads.find(
        ({ownerId, status}) => ownerId === memberId && status === 'waiting',
      );
    if (
      upload &&
      !activeTransfer &&
      connectivity.store.getState().isConnected
    ) {
      activeTransfer = new AbortController();
      await attemptUpload(upload, activeTransfer.signal);
      activeTransfer = null;
      sendWaitingUploads();
    }
  }

  async function attemptUpload(
    upload: QueuedUpload,
    signal: AbortSignal,
  ): Promise<void> {
    const id = upload.clientUploadId;
    const onProgress = (sentFraction: number) => store.setState({sentFraction});
    onProgress(0);
    store.updateUpload(id, {status: 'uploading'});
    try {
      const result = await transferUpload(core, upload, {signal, onProgress});
      await deleteStoredUpload(adapters, upload).catch(ignoreStorageError);
      invalidateOwnDrawingQueries(queryClient);
      onOutcome(id, {
        status: 'posted',
        result,
        challengeIds: upload.challengeIds,
      });
      // The upload stays listed until Today has the drawing, so its day never looks open.
      await queryClient.refetchQueries(
        {queryKey: queryKeys.progress.today},
        {cancelRefetch: false},
      );
      store.removeUpload(id);
    } catch (error) {
      if (signal.aborted) {
        store.updateUpload(id, {status: 'waiting'});
      } else {
        await recordFailure(id, error);
      }
    }
  }

  async function recordFailure(id: string, error: unknown): Promise<void> {
    const upload = store.findUpload(id);
    if (!upload) {
      return;
    }
    const refusalReason = getRefusalReason(error);
    if (refusalReason) {
      await saveRecord(adapters, {...upload, refusalReason}).catch(
        ignoreStorageError,
      );
      store.updateUpload(id, {status: 'refused', refusalReason});
      // A refusal can mean that the cached progress, challenges or profile are stale.
      invalidateDerivedQueries(queryClient);
      queryClient.invalidateQueries({queryKey: queryKeys.profile});
      return onOutcome(id, {status: 'refused'});
    }
    const failedAttemptCount = upload.failedAttemptCount + 1;
    const status =
      failedAttemptCount < MAX_ATTEMPT_COUNT ? 'retrying' : 'failed';
    store.updateUpload(id, {status, failedAttemptCount});
    if (status === 'retrying') {
      const delayMs = getRetryDelayMs(failedAttemptCount);
      retryTimers.set(
        id,
        setTimeout(() => resumeUpload(id), delayMs),
      );
    }
    onOutcome(id, {status});
  }

  function resumeUpload(id: string): void {
    clearTimeout(retryTimers.get(id));
    retryTimers.delete(id);
    store.updateUpload(id, {status: 'waiting'});
    sendWaitingUploads();
  }

  function restartAttempts(): void {
    for (const {clientUploadId, status} of store.getState().uploads) {
      store.updateUpload(clientUploadId, {failedAttemptCount: 0});
      if (status === 'retrying' || status === 'failed') {
        resumeUpload(clientUploadId);
      }
    }
    sendWaitingUploads();
  }

  return {
    sendWaitingUploads,
    restartAttempts,
    abortTransfer: () => activeTransfer?.abort(),
  };
}
