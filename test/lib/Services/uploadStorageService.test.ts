import storedQueueV1 from '../../fixtures/uploadQueue.v1.json';
import {createFakeAdapters} from '../../support/fakeAdapters';
import {installFakeUploadServer} from '../../support/fakeUploadServer';
import {createTestServices, MEMBER_PROFILE} from '../../support/testServices';
import {buildDraft, getUploads} from '../../support/uploadQueue';
import {createPendingPromise} from '../../support/waiting';

const [REFUSED_KEY] = Object.keys(storedQueueV1.storage);
const [WAITING_FILE_NAME, REFUSED_FILE_NAME] = storedQueueV1.fileNames;
const RECOVERED_UPLOAD = {
  ownerId: MEMBER_PROFILE.id,
  refusalReason: 'record_unreadable',
};

let adapters;
let server;

beforeEach(() => {
  jest.useFakeTimers();
  adapters = createFakeAdapters();
  server = installFakeUploadServer();
});

async function launchApp() {
  const services = await createTestServices({adapters});
  await jest.advanceTimersByTimeAsync(0);
  return services;
}

describe('a stored queue of version 1', () => {
  beforeEach(() => {
    for (const fileName of storedQueueV1.fileNames) {
      adapters.files.sourceUriByFileName.set(fileName, 'file:///tmp/purged');
    }
    for (const [key, value] of Object.entries(storedQueueV1.storage)) {
      adapters.storage.items.set(key, JSON.stringify(value));
    }
  });

  test('sends its waiting upload with every stored field', async () => {
    await launchApp();
    expect(server.requests.map(({fields}) => fields)).toEqual([
      {
        image: expect.anything(),
        cropRect: '{"x":10,"y":20,"width":2000,"height":1000}',
        clientUploadId: 'bbbbbbbb-0000-4000-8000-000000000000',
        localDate: '2027-01-12',
        title: 'Fern',
        caption: 'Ink on paper',
        themeTicked: 'true',
        challengeIds: 'cccccccc-0000-4000-8000-000000000000',
      },
    ]);
  });

  test('keeps its refused upload', async () => {
    expect(getUploads(await launchApp())).toMatchObject([
      {title: 'Pears', refusalReason: 'local_date_expired'},
    ]);
  });

  test.each([
    '{"version": 1, "rec',
    'null',
    '{"version": 1, "record": {}}',
    '{"version": 99}',
  ])('loses no image and no other upload to the record %s', async text => {
    adapters.storage.items.set(REFUSED_KEY, text);
    expect(getUploads(await launchApp())).toMatchObject([RECOVERED_UPLOAD]);
    expect(await adapters.files.listFileNames()).toEqual([REFUSED_FILE_NAME]);
    expect(server.drawings.size).toBe(1);
  });

  test('opens intact after a launch whose reads failed', async () => {
    const getItem = jest
      .spyOn(adapters.storage, 'getItem')
      .mockRejectedValue(new Error('I/O error'));
    await launchApp();
    getItem.mockRestore();
    expect(getUploads(await launchApp())).toMatchObject([{title: 'Pears'}]);
    expect(server.drawings.size).toBe(1);
  });

  test('keeps the text of an upload whose image is missing', async () => {
    await adapters.files.deleteFile(WAITING_FILE_NAME);
    expect(getUploads(await launchApp())[1]).toMatchObject({
      title: 'Fern',
      refusalReason: 'image_missing',
    });
  });
});

describe('an app that is killed', () => {
  /** Models the kill as a call that never returns; later calls work again. */
  function killAtCall(adapter, methodName, callNumber = 1) {
    const originalMethod = adapter[methodName];
    let callCount = 0;
    adapter[methodName] = (...parameters) =>
      ++callCount === callNumber
        ? createPendingPromise()
        : originalMethod(...parameters);
  }

  async function postAndRelaunch() {
    (await launchApp()).uploadQueue.addUpload(buildDraft());
    await jest.advanceTimersByTimeAsync(0);
    return launchApp();
  }

  test('before the record is written recovers the image', async () => {
    killAtCall(adapters.storage, 'setItem');
    expect(getUploads(await postAndRelaunch())).toMatchObject([
      RECOVERED_UPLOAD,
    ]);
  });

  test.each([
    ['before the request', () => killAtCall(adapters.files, 'createFormPart')],
    [
      'during the request',
      () => server.respond.mockImplementationOnce(createPendingPromise),
    ],
    [
      'before the response',
      () =>
        server.respond.mockImplementationOnce(
          fields => server.storeDrawing(fields) && createPendingPromise(),
        ),
    ],
    ['before the tombstone', () => killAtCall(adapters.storage, 'setItem', 2)],
    [
      'before the image is deleted',
      () => killAtCall(adapters.files, 'deleteFile'),
    ],
    [
      'before the tombstone is deleted',
      () => killAtCall(adapters.storage, 'removeItem'),
    ],
  ])(
    '%s posts one drawing and leaves nothing stored',
    async (_, arrangeKill) => {
      arrangeKill();
      expect(getUploads(await postAndRelaunch())).toEqual([]);
      expect(server.drawings.size).toBe(1);
      expect(await adapters.files.listFileNames()).toEqual([]);
      expect(await adapters.storage.getAllKeys()).toEqual([]);
    },
  );
});

test('a draft whose record cannot be written is rejected and leaves no file', async () => {
  const {uploadQueue} = await launchApp();
  jest
    .spyOn(adapters.storage, 'setItem')
    .mockRejectedValue(new Error('Disk full'));
  await expect(uploadQueue.addUpload(buildDraft())).rejects.toThrow(
    'Disk full',
  );
  expect(await adapters.files.listFileNames()).toEqual([]);
});
