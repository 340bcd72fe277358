import type {ComponentType} from 'react';

export type Unsubscribe = () => void;

export interface ClockAdapter {
  getCurrentTime(): Date;
  getDeviceTimeZone(): string;
  /** Calls `listener` once a minute, on the minute, and on foreground. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface StorageAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /** Resolves for an absent `key` too. */
  removeItem(key: string): Promise<void>;
}

export interface EnumerableStorageAdapter extends StorageAdapter {
  getAllKeys(): Promise<string[]>;
}

export interface NetworkAdapter {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export type ImageSource = 'library' | 'camera';

export type CropShape = 'free' | 'square';

export interface LocalImage {
  uri: string;
  mimeType: string;
  width: number;
  height: number;
  byteCount: number;
}

/** A region of the upright source image, in pixels. */
export interface CropRect {
  x: number;
  y: number;
  width: number;
  height: number;
}

export type PickImageResult =
  | {status: 'picked'; image: LocalImage}
  | {status: 'cancelled' | 'denied' | 'unavailable'};

export type CropImageResult =
  | {status: 'cropped'; image: LocalImage; cropRect: CropRect}
  | {status: 'cancelled' | 'denied'};

/** Both methods reject on a failure that their result does not list. */
export interface ImageAdapter {
  pickImage(source: ImageSource): Promise<PickImageResult>;
  /** Opens the cropper. Its output is a JPEG of at most 2048 pixels a side. */
  cropImage(image: LocalImage, shape: CropShape): Promise<CropImageResult>;
}

/** A value that `FormData.append` sends as a file. */
export type FormFilePart = Blob | {uri: string; name: string; type: string};

export interface DownloadOptions {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  signal: AbortSignal;
  onProgress(receivedByteCount: number, totalByteCount: number | null): void;
}

/**
 * Durable, app-private files. They are addressed by name because iOS can move
 * the app's directory during an update.
 */
export interface FileAdapter {
  /** Copies `sourceUri`. `fileName` must not be in use. */
  storeFile(sourceUri: string, fileName: string): Promise<void>;
  getFileUri(fileName: string): Promise<string>;
  listFileNames(): Promise<string[]>;
  /** Resolves for an absent `fileName` too. */
  deleteFile(fileName: string): Promise<void>;
  /** Rejects when the file at `uri` is missing. */
  createFormPart(uri: string, mimeType: string): Promise<FormFilePart>;
  /** Streams a response into the cache directory. Rejects when aborted. */
  downloadFile(
    options: DownloadOptions,
  ): Promise<{statusCode: number; uri: string}>;
  /** Deletes downloads and the copies made for the share sheet. */
  deleteSharedFiles(): Promise<void>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The `sketchtally://` URL that a press opens. */
  url: string;
}

export interface NotificationAdapter {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  displayNotification(notification: LocalNotification): Promise<void>;
  /**
   * Replaces a scheduled notification that has the same `id`. Does nothing for
   * a `triggerTime` that has passed.
   */
  scheduleNotification(
    notification: LocalNotification,
    triggerTime: Date,
  ): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  /** Cancels scheduled notifications and dismisses displayed ones. */
  cancelNotifications(ids: string[]): Promise<void>;
  /** Returns the `url` of the notification that launched the app. */
  getInitialUrl(): Promise<string | null>;
  subscribeToPresses(listener: (url: string) => void): Unsubscribe;
}

export interface SharingAdapter {
  copyText(text: string): void;
  /** Resolves when the share sheet closes, cancellation included. */
  shareUrl(url: string, title: string): Promise<void>;
  shareFile(uri: string, fileName: string, mimeType: string): Promise<void>;
}

export interface LinkingAdapter {
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  /** Returns the URL that launched the app. */
  getInitialUrl(): Promise<string | null>;
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
}

/** The picker is open while mounted. Values are `YYYY-MM-DD` or `HH:MM`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  minimumDate?: string;
  onConfirm(value: string): void;
  onDismiss(): void;
}

/** Every native capability that the app uses. The entry point supplies them. */
export interface Adapters {
  clock: ClockAdapter;
  /** Data that cannot be fetched again: the upload queue and preferences. */
  storage: EnumerableStorageAdapter;
  /** The query cache, in a database of its own. */
  cacheStorage: StorageAdapter;
  secureStorage: StorageAdapter;
  network: NetworkAdapter;
  images: ImageAdapter;
  files: FileAdapter;
  notifications: NotificationAdapter;
  sharing: SharingAdapter;
  linking: LinkingAdapter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
