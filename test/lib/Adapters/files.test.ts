import {nativeFiles} from '../../../lib/Adapters/files';
import * as fileSystem from '../../support/fileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../support/fileSystemMock'),
);

beforeEach(() => jest.clearAllMocks());

test('a stored file is copied to the address that getFileUri returns', async () => {
  await nativeFiles.storeFile('file:///tmp/my%20photo.jpg', '1.jpg');
  expect(fileSystem.copyFile).toHaveBeenCalledWith(
    'file:///tmp/my photo.jpg',
    '/documents/uploads/1.jpg',
  );
  expect(await nativeFiles.getFileUri('1.jpg')).toBe(
    'file:///documents/uploads/1.jpg',
  );
});

test('stored files are excluded from backups', async () => {
  await nativeFiles.storeFile('file:///tmp/photo.jpg', '1.jpg');
  expect(fileSystem.mkdir).toHaveBeenCalledWith('/documents/uploads', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('a failed copy rejects', async () => {
  fileSystem.copyFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(
    nativeFiles.storeFile('file:///tmp/photo.jpg', '1.jpg'),
  ).rejects.toThrow('ENOSPC');
});

test('listing creates the directory, which a new installation lacks', async () => {
  await nativeFiles.listFileNames();
  expect(fileSystem.mkdir.mock.lastCall[0]).toBe('/documents/uploads');
});

test('deleting a file unlinks it', async () => {
  await nativeFiles.deleteFile('1.jpg');
  expect(fileSystem.unlink).toHaveBeenCalledWith('/documents/uploads/1.jpg');
});

test('deleting an absent file does nothing', async () => {
  fileSystem.exists.mockResolvedValueOnce(false);
  await nativeFiles.deleteFile('1.jpg');
  expect(fileSystem.unlink).not.toHaveBeenCalled();
});

test('a form part has the uri, name and type that Android requires', async () => {
  expect(
    await nativeFiles.createFormPart('file:///1.png', 'image/png'),
  ).toEqual({
    uri: 'file:///1.png',
    name: 'image',
    type: 'image/png',
  });
});

test('a form part for a missing file rejects', async () => {
  fileSystem.exists.mockResolvedValueOnce(false);
  await expect(
    nativeFiles.createFormPart('file:///1.png', 'image/png'),
  ).rejects.toThrow('does not exist');
});

test('deleteSharedFiles leaves stored files alone', async () => {
  await nativeFiles.deleteSharedFiles();
  expect(fileSystem.unlink.mock.calls).toEqual([['/cache/share']]);
});

describe('downloadFile', () => {
  const onProgress = jest.fn();

  function startDownload(signal = new AbortController().signal) {
    const request = {
      url: 'https://api.test/me/export',
      headers: {},
      fileName: 'data.zip',
    };
    return nativeFiles.downloadFile({...request, signal, onProgress});
  }

  function setResponse(statusCode: number, contentLength = 100) {
    fileSystem.downloadFile.mockImplementation(({progress}) => {
      progress({bytesWritten: 40, contentLength});
      return {jobId: 1, promise: Promise.resolve({statusCode})};
    });
  }

  test.each([200, 401])('resolves with status %d', async statusCode => {
    setResponse(statusCode);
    expect(await startDownload()).toEqual({
      statusCode,
      uri: 'file:///cache/share/data.zip',
    });
  });

  test.each([
    [100, 100],
    [-1, null],
  ])(
    'reports contentLength=%d as a total of %s',
    async (contentLength, expectedTotal) => {
      setResponse(200, contentLength);
      await startDownload();
      expect(onProgress).toHaveBeenCalledWith(40, expectedTotal);
    },
  );

  test('deletes the previous download', async () => {
    setResponse(200);
    await startDownload();
    expect(fileSystem.unlink).toHaveBeenCalledWith('/cache/share');
  });

  test('an abort stops the running job', async () => {
    const controller = new AbortController();
    fileSystem.downloadFile.mockImplementation(() => ({
      jobId: 7,
      promise: new Promise((_resolve, reject) => {
        fileSystem.stopDownload.mockImplementation(jobId =>
          reject(new Error(`Stopped job ${jobId}`)),
        );
        setTimeout(() => controller.abort(), 0);
      }),
    }));
    await expect(startDownload(controller.signal)).rejects.toThrow(
      'Stopped job 7',
    );
  });

  test('an abort before the request prevents it', async () => {
    const controller = new AbortController();
    controller.abort();
    await expect(startDownload(controller.signal)).rejects.toThrow('aborted');
    expect(fileSystem.downloadFile).not.toHaveBeenCalled();
  });
});
