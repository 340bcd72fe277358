import {getSampleImagePath} from './ApiDriver';
import {test} from './fixtures';
import {runServerCommand} from './serverCommands';

/** Runs Pillow `statements` that write to `path`, and returns that path. */
async function writeImage(fileName: string, statements: string[]) {
  const path = test.info().outputPath(fileName);
  const script = [
    'from PIL import Image, ImageChops',
    `path, sample_path = ${JSON.stringify([path, getSampleImagePath()])}`,
    ...statements,
  ].join('\n');
  await runServerCommand(['python', '-c', script]);
  return path;
}

/** A portrait photo as a phone stores it: 4032x3024 pixels, sensor noise, orientation 6. */
export function writeTwelveMegapixelPhoto() {
  return writeImage('photo.jpg', [
    'photo = Image.open(sample_path).resize((3024, 4032)).rotate(90, expand=True)',
    'noise = Image.effect_noise(photo.size, 5).convert("RGB")',
    'exif = Image.Exif()',
    'exif[0x0112] = 6',
    'ImageChops.add(photo, noise, offset=-128).save(path, quality=92, exif=exif)',
  ]);
}

/** An 800x400 PNG, transparent except for a black line over a tenth of its area. */
export function writeTransparentLineArt() {
  return writeImage('line-art.png', [
    'image = Image.new("RGBA", (800, 400), (0, 0, 0, 0))',
    'image.paste((0, 0, 0, 255), (0, 180, 800, 220))',
    'image.save(path)',
  ]);
}

/** A file that no decoder reads, which the preview's cropper passes through unchanged. */
export function writeOversizedFile() {
  return writeImage('oversized.jpg', [
    'open(path, "wb").write(bytes(8 * 1024 * 1024 + 1))',
  ]);
}
