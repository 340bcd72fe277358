import type {FileAdapter} from '../../types/Adapters';
import type {PostedDrawingResponse} from '../../types/ApiSchema';
import type {UploadImage, UploadRecord} from '../../types/Uploads';
import {createApiError, NetworkError} from '../Helpers/errorHelper';
import {buildImageForm} from './imageForm';

// The timeout restarts on progress, so a slow connection can finish a large image.
export const IDLE_TIMEOUT_MS = 60_000;

const SCALAR_FIELDS = [
  'clientUploadId',
  'localDate',
  'title',
  'caption',
  'themeTicked',
] as const;

export interface TransferControls {
  signal: AbortSignal;
  /** Receives the fraction of the body that is sent, from 0 to 1. */
  onProgress(sentFraction: number): void;
}

interface UploadResponse {
  status: number;
  body: unknown;
}

export async function buildDrawingForm(
  files: FileAdapter,
  record: UploadRecord,
  image: UploadImage,
): Promise<FormData> {
  const form = await buildImageForm(files, image);
  for (const field of SCALAR_FIELDS) {
    form.append(field, String(record[field]));
  }
  for (const challengeId of record.challengeIds) {
    form.append('challengeIds', challengeId);
  }
  return form;
}

/** Posts `form` with XMLHttpRequest, because `fetch` reports no upload progress. */
export function sendUploadRequest(
  url: string,
  form: FormData,
  headers: Record<string, string>,
  {signal, onProgress}: TransferControls,
): Promise<UploadResponse> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const abortRequest = () => request.abort();
    let idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);

    request.upload.addEventListener('progress', ({loaded, total}) => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
      onProgress(total > 0 ? loaded / total : 0);
    });
    request.addEventListener('load', () =>
      resolve({status: request.status, body: request.response}),
    );
    // This follows every ending. After `load`, the rejection has no effect.
    request.addEventListener('loadend', () => {
      clearTimeout(idleTimer);
      reject(new NetworkError(`No response to the upload: url=${url}`));
    });
    signal.addEventListener('abort', abortRequest);

    request.open('POST', url);
    request.responseType = 'json';
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    request.send(form);
    if (signal.aborted) {
      abortRequest();
    }
  });
}

/** Requires a drawing in the body, since a captive portal answers any request with a 200. */
export function readPostedDrawing({
  status,
  body,
}: UploadResponse): PostedDrawingResponse {
  if (typeof body !== 'object' || body === null || !('imageKey' in body)) {
    throw createApiError(status, body);
  }
  return body as PostedDrawingResponse;
}
