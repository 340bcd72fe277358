import {createStore, type StoreApi} from 'zustand/vanilla';
import {createApiError} from '../Helpers/errorHelper';
import {getLocalDate} from '../Helpers/localTimeHelper';
import type {CoreServices} from './coreServices';
import type {MemberProfile} from './sessionService';

export type DataExportState =
  | {status: 'idle'}
  | {
      status: 'downloading';
      receivedByteCount: number;
      totalByteCount: number | null;
    }
  | {status: 'failed'; error: unknown};

export interface DataExportService {
  store: StoreApi<DataExportState>;
  /** Downloads the member's archive, then opens the share sheet. */
  startExport(member: MemberProfile): Promise<void>;
  cancelExport(): void;
}

/** A download outlives the screen that started it, and sign-out stops it and deletes its file. */
export function createDataExportService({
  adapters,
  apiUrl,
  dialogs,
  session,
}: CoreServices): DataExportService {
  const store = createStore<DataExportState>(() => ({status: 'idle'}));
  let abortController: AbortController | undefined;

  async function downloadArchive(
    fileName: string,
    signal: AbortSignal,
  ): Promise<string> {
    function reportProgress(
      receivedByteCount: number,
      totalByteCount: number | null,
    ): void {
      setStateUnlessAborted(
        {status: 'downloading', receivedByteCount, totalByteCount},
        signal,
      );
    }

    reportProgress(0, null);
    const {status, uri} = await session.sendAuthorized(async headers => {
      const download = await adapters.files.downloadFile({
        url: `${apiUrl}/me/export`,
        headers,
        fileName,
        signal,
        onProgress: reportProgress,
      });
      return {status: download.statusCode, uri: download.uri};
    });
    if (status !== 200) {
      // A file download yields no error body.
      throw createApiError(
        status,
        status === 429 ? {code: 'rate_limited'} : null,
      );
    }
    return uri;
  }

  function setStateUnlessAborted(
    state: DataExportState,
    signal: AbortSignal,
  ): void {
    if (!signal.aborted) {
      store.setState(state, true);
    }
  }

  async function startExport(member: MemberProfile): Promise<void> {
    cancelExport();
    abortController = new AbortController();
    const {signal} = abortController;
    const localDate = getLocalDate(adapters.clock.getCurrentTime(), member);
    const fileName = `sketchtally-${member.handle}-${localDate}.zip`;
    try {
      const uri = await downloadArchive(fileName, signal);
      if (!signal.aborted) {
        store.setState({status: 'idle'}, true);
        await adapters.sharing.shareFile(uri, fileName, 'application/zip');
      }
    } catch (error) {
      setStateUnlessAborted({status: 'failed', error}, signal);
    }
  }

  function cancelExport(): void {
    abortController?.abort();
    store.setState({status: 'idle'}, true);
  }

  session.store.subscribe(state => {
    if (!state.session) {
      cancelExport();
      adapters.files.deleteSharedFiles().catch(dialogs.showError);
    }
  });
  return {store, startExport, cancelExport};
}
