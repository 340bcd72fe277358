import type {DownloadOptions, FileAdapter} from '../../types/Adapters';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function downloadFile({url, headers, signal, onProgress}: DownloadOptions) {
  return new Promise<{statusCode: number; uri: string}>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', url);
    request.responseType = 'blob';
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    request.onprogress = event =>
      onProgress(event.loaded, event.lengthComputable ? event.total : null);
    request.onload = () =>
      resolve({
        statusCode: request.status,
        uri: URL.createObjectURL(request.response),
      });
    request.onerror = () => reject(new Error(`Download failed: url=${url}`));
    request.onabort = () => reject(new Error(`Download aborted: url=${url}`));
    signal.addEventListener('abort', () => request.abort());
    request.send();
  });
}

/** Keeps files in the origin private file system, so they survive a reload. */
export async function createBrowserFiles(): Promise<FileAdapter> {
  const directory = await navigator.storage.getDirectory();

  async function listFileNames(): Promise<string[]> {
    const fileNames = [];
    for await (const fileName of directory.keys()) {
      fileNames.push(fileName);
    }
    return fileNames;
  }

  return {
    async storeFile(sourceUri, fileName) {
      const content = await readBlob(sourceUri);
      const handle = await directory.getFileHandle(fileName, {create: true});
      await content.stream().pipeTo(await handle.createWritable());
    },
    async getFileUri(fileName) {
      const handle = await directory.getFileHandle(fileName);
      return URL.createObjectURL(await handle.getFile());
    },
    listFileNames,
    async deleteFile(fileName) {
      if ((await listFileNames()).includes(fileName)) {
        await directory.removeEntry(fileName);
      }
    },
    createFormPart: async (uri, mimeType) =>
      new File([await readBlob(uri)], 'image', {type: mimeType}),
    downloadFile,
    // A download stays in memory and is never written to the file system.
    deleteSharedFiles: async () => {},
  };
}
