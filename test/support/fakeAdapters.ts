import {createElement} from 'react';
import {View} from 'react-native';
import {createEmitter} from '../../dev/StandIns/emitter';
import type {
  Adapters,
  DateTimePickerProps,
  FileAdapter,
  ImageAdapter,
  LocalImage,
  LocalNotification,
  NotificationPermission,
} from '../../types/Adapters';

export const PICKED_IMAGE: LocalImage = {
  uri: 'file:///tmp/picked.jpg',
  mimeType: 'image/jpeg',
  width: 3024,
  height: 4032,
  byteCount: 3_000_000,
};

export const CROPPED_IMAGE: LocalImage = {
  uri: 'file:///tmp/cropped.jpg',
  mimeType: 'image/jpeg',
  width: 1536,
  height: 2048,
  byteCount: 600_000,
};

/** Stands still at noon UTC on Wednesday 2027-01-13 until a test moves it. */
function createFakeClock() {
  const ticks = createEmitter<void>();
  let currentTime = new Date('2027-01-13T12:00:00Z');
  let deviceTimeZone = 'UTC';
  return {
    getCurrentTime: () => new Date(currentTime),
    getDeviceTimeZone: () => deviceTimeZone,
    subscribe: ticks.subscribe,
    setCurrentTime(time: string | Date) {
      currentTime = new Date(time);
      ticks.emit();
    },
    setDeviceTimeZone(timeZone: string) {
      deviceTimeZone = timeZone;
      ticks.emit();
    },
  };
}

export function createFakeStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    async setItem(key: string, value: string) {
      items.set(key, value);
    },
    async removeItem(key: string) {
      items.delete(key);
    },
    getAllKeys: async () => [...items.keys()],
  };
}

function createFakeNetwork() {
  const changes = createEmitter<boolean>();
  let isConnected = true;
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listener(isConnected);
      return changes.subscribe(listener);
    },
    setConnected(value: boolean) {
      isConnected = value;
      changes.emit(value);
    },
  };
}

function createFakeImages() {
  const images: ImageAdapter = {
    pickImage: async () => ({status: 'picked', image: PICKED_IMAGE}),
    cropImage: async ({width, height}) => ({
      status: 'cropped',
      image: CROPPED_IMAGE,
      cropRect: {x: 0, y: 0, width, height},
    }),
  };
  return {
    pickImage: jest.fn(images.pickImage),
    cropImage: jest.fn(images.cropImage),
  };
}

function createFakeFiles() {
  const sourceUriByFileName = new Map<string, string>();
  const downloadFile: FileAdapter['downloadFile'] = async ({fileName}) => ({
    statusCode: 200,
    uri: `file:///cache/${fileName}`,
  });
  return {
    sourceUriByFileName,
    async storeFile(sourceUri: string, fileName: string) {
      sourceUriByFileName.set(fileName, sourceUri);
    },
    getFileUri: async (fileName: string) => `file:///documents/${fileName}`,
    listFileNames: async () => [...sourceUriByFileName.keys()],
    async deleteFile(fileName: string) {
      sourceUriByFileName.delete(fileName);
    },
    createFormPart: async (uri: string, type: string) => ({
      uri,
      name: 'image',
      type,
    }),
    downloadFile: jest.fn(downloadFile),
    deleteSharedFiles: jest.fn().mockResolvedValue(undefined),
  };
}

function createFakeNotifications() {
  const presses = createEmitter<string>();
  const scheduled = new Map<string, LocalNotification & {triggerTime: Date}>();
  const displayed = new Map<string, LocalNotification>();
  let permission: NotificationPermission = 'granted';
  return {
    scheduled,
    displayed,
    setPermission(value: NotificationPermission) {
      permission = value;
    },
    getPermission: async () => permission,
    requestPermission: jest.fn(async (): Promise<NotificationPermission> => {
      permission = permission === 'undetermined' ? 'granted' : permission;
      return permission;
    }),
    async displayNotification(notification: LocalNotification) {
      displayed.set(notification.id, notification);
    },
    async scheduleNotification(
      notification: LocalNotification,
      triggerTime: Date,
    ) {
      scheduled.set(notification.id, {...notification, triggerTime});
    },
    getScheduledIds: async () => [...scheduled.keys()],
    async cancelNotifications(ids: string[]) {
      for (const id of ids) {
        scheduled.delete(id);
        displayed.delete(id);
      }
    },
    getInitialUrl: jest.fn(async (): Promise<string | null> => null),
    subscribeToPresses: presses.subscribe,
    emitPress: presses.emit,
  };
}

function createFakeLinking() {
  const urls = createEmitter<string>();
  return {
    openUrl: jest.fn().mockResolvedValue(undefined),
    openSettings: jest.fn().mockResolvedValue(undefined),
    getInitialUrl: jest.fn(async (): Promise<string | null> => null),
    subscribeToUrls: urls.subscribe,
    emitUrl: urls.emit,
  };
}

/** Answer it with `fireEvent(getByTestId('date-time-picker'), 'confirm', value)`. */
function FakeDateTimePicker(props: DateTimePickerProps) {
  return createElement(View, {...props, testID: 'date-time-picker'});
}

/** In-memory adapters, with extra members that let a test drive and inspect them. */
export function createFakeAdapters() {
  return {
    clock: createFakeClock(),
    storage: createFakeStorage(),
    cacheStorage: createFakeStorage(),
    secureStorage: createFakeStorage(),
    network: createFakeNetwork(),
    images: createFakeImages(),
    files: createFakeFiles(),
    notifications: createFakeNotifications(),
    sharing: {
      copyText: jest.fn(),
      shareUrl: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
    },
    linking: createFakeLinking(),
    DateTimePicker: FakeDateTimePicker,
  } satisfies Adapters;
}
