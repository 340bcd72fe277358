import * as fileSystem from '@dr.pogodin/react-native-fs';
import type {DownloadOptions, FileAdapter} from '../../types/Adapters';

const STORAGE_DIRECTORY = `${fileSystem.DocumentDirectoryPath}/uploads`;
const SHARE_DIRECTORY = `${fileSystem.CachesDirectoryPath}/share`;
const DOWNLOAD_IDLE_TIMEOUT_MS = 60_000;
const PROGRESS_INTERVAL_MS = 200;

/** Deletes a file or a directory. Resolves for an absent `path` too. */
export async function deletePath(path: string): Promise<void> {
  if (await fileSystem.exists(path)) {
    await fileSystem.unlink(path);
  }
}

function createStorageDirectory(): Promise<void> {
  return fileSystem.mkdir(STORAGE_DIRECTORY, {
    NSURLIsExcludedFromBackupKey: true,
  });
}

/** A shared file must outlive the share sheet, so it is deleted only later. */
async function resetShareDirectory(): Promise<void> {
  await deletePath(SHARE_DIRECTORY);
  await fileSystem.mkdir(SHARE_DIRECTORY);
}

/** Android shares files only from the cache directory, so others are copied there. */
export async function prepareShareableFile(
  uri: string,
  fileName: string,
): Promise<string> {
  const shareableUri = `file://${SHARE_DIRECTORY}/${fileName}`;
  if (uri !== shareableUri) {
    await fileSystem.mkdir(SHARE_DIRECTORY);
    await deletePath(shareableUri);
    await fileSystem.copyFile(uri, shareableUri);
  }
  return shareableUri;
}

async function downloadFile({
  url,
  headers,
  fileName,
  signal,
  onProgress,
}: DownloadOptions) {
  await resetShareDirectory();
  if (signal.aborted) {
    throw new Error(`The download was aborted: fileName=${fileName}.`);
  }
  const path = `${SHARE_DIRECTORY}/${fileName}`;
  const {jobId, promise} = fileSystem.downloadFile({
    fromUrl: url,
    toFile: path,
    headers,
    cacheable: false,
    connectionTimeout: DOWNLOAD_IDLE_TIMEOUT_MS,
    readTimeout: DOWNLOAD_IDLE_TIMEOUT_MS,
    progressInterval: PROGRESS_INTERVAL_MS,
    progress: ({bytesWritten, contentLength}) =>
      onProgress(bytesWritten, contentLength > 0 ? contentLength : null),
  });
  signal.addEventListener('abort', () => fileSystem.stopDownload(jobId));
  const {statusCode} = await promise;
  return {statusCode, uri: `file://${path}`};
}

export const nativeFiles: FileAdapter = {
  async storeFile(sourceUri, fileName) {
    await createStorageDirectory();
    await fileSystem.copyFile(
      decodeURI(sourceUri),
      `${STORAGE_DIRECTORY}/${fileName}`,
    );
  },
  getFileUri: async fileName => `file://${STORAGE_DIRECTORY}/${fileName}`,
  async listFileNames() {
    await createStorageDirectory();
    return fileSystem.readdir(STORAGE_DIRECTORY);
  },
  deleteFile: fileName => deletePath(`${STORAGE_DIRECTORY}/${fileName}`),
  async createFormPart(uri, mimeType) {
    // Android would report a missing file as a network error.
    if (!(await fileSystem.exists(decodeURI(uri)))) {
      throw new Error(`The file to upload does not exist: uri=${uri}.`);
    }
    return {uri, name: 'image', type: mimeType};
  },
  downloadFile,
  deleteSharedFiles: resetShareDirectory,
};
