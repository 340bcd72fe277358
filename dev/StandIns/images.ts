import type {CropRect, ImageAdapter, LocalImage} from '../../types/Adapters';
import {createCropSelection} from './cropSelection';
import {deviceState} from './deviceState';
import {createElement, openSystemDialog} from './systemDialog';

const MAXIMUM_EDGE = 2048;
const JPEG_QUALITY = 0.9;
/** Reported for a format that only the server can decode, such as HEIC. */
const UNKNOWN_SIZE = {width: 1024, height: 1024};

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = createElement('input', {
      type: 'file',
      accept: 'image/*,.heic,.heif',
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files?.[0]);
    };
    document.body.append(input);
    input.click();
  });
}

function decodeImage(content: Blob): Promise<ImageBitmap | null> {
  return createImageBitmap(content).catch(() => null);
}

/** A phone's picker returns PNG or JPEG, whatever the file's extension. */
async function detectMimeType(file: File): Promise<string> {
  const signature = await file.slice(1, 4).text();
  return signature === 'PNG' ? 'image/png' : 'image/jpeg';
}

function confirmCrop(element: HTMLElement): Promise<boolean> {
  return new Promise(onClose => {
    openSystemDialog({
      title: 'Crop',
      content: [element],
      confirmLabel: 'Use photo',
      onClose,
    });
  });
}

async function encodeCrop(
  bitmap: ImageBitmap,
  crop: CropRect,
): Promise<LocalImage> {
  const scale = Math.min(1, MAXIMUM_EDGE / Math.max(crop.width, crop.height));
  const width = Math.round(crop.width * scale);
  const height = Math.round(crop.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (context === null) {
    throw new Error(`No 2D context for a canvas of ${width}x${height} pixels.`);
  }
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(
    bitmap,
    crop.x,
    crop.y,
    crop.width,
    crop.height,
    0,
    0,
    width,
    height,
  );
  const jpeg = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: JPEG_QUALITY,
  });
  const uri = URL.createObjectURL(jpeg);
  return {uri, mimeType: jpeg.type, width, height, byteCount: jpeg.size};
}

export const browserImages: ImageAdapter = {
  async pickImage(source) {
    const {camera, photos} = deviceState.permissions.get();
    if ((source === 'camera' ? camera : photos) === 'denied') {
      return {status: 'denied'};
    }
    const file = await chooseFile();
    if (file === undefined) {
      return {status: 'cancelled'};
    }
    const {width, height} = (await decodeImage(file)) ?? UNKNOWN_SIZE;
    const uri = URL.createObjectURL(file);
    const mimeType = await detectMimeType(file);
    return {
      status: 'picked',
      image: {uri, mimeType, width, height, byteCount: file.size},
    };
  },

  async cropImage(image, shape) {
    const bitmap = await decodeImage(await (await fetch(image.uri)).blob());
    if (bitmap === null) {
      const notice =
        'This browser cannot show the photo, so it stays uncropped.';
      return (await confirmCrop(createElement('p', {}, notice)))
        ? {status: 'cropped', image, cropRect: {x: 0, y: 0, ...UNKNOWN_SIZE}}
        : {status: 'cancelled'};
    }
    const selection = createCropSelection(image.uri, bitmap, shape);
    if (!(await confirmCrop(selection.element))) {
      return {status: 'cancelled'};
    }
    const cropRect = selection.getCropRect();
    return {
      status: 'cropped',
      image: await encodeCrop(bitmap, cropRect),
      cropRect,
    };
  },
};
