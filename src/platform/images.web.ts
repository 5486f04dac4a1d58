import { isImageName } from '@/lib/document/imageNames';
import { ImageError, StorageError } from '@/lib/errors';
import { cutOutSeal } from '@/lib/seal/cutOutSeal';
import type { Photo, PixelSize } from '@/lib/seal/pixels';
import type { ChosenPicture, ImageStore } from '@/types/ports';
import type { PictureKind } from '@/types/template';

import { blobToBase64 } from './blobToBase64';
import {
  imageDataUri,
  imageEncodings,
  imagesFolder,
  jpegQuality,
  newImageName,
  refuseOversized,
  storedSize,
} from './imageRules';

async function folder(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(imagesFolder, { create: true });
}

const isDomError = (error: unknown, name: string) => error instanceof DOMException && error.name === name;

function chooseFile(): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    hidden: true,
  });
  // Safari sends no events to an input that is outside the document.
  document.body.append(input);
  return new Promise<File | null>((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
    input.click();
  }).finally(() => input.remove());
}

/** An image element knows its upright size at `load`, before it decodes a pixel. */
function measure(file: File): Promise<PixelSize> {
  const url = URL.createObjectURL(file);
  return new Promise<PixelSize>((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => reject(new ImageError('unreadable'));
    image.src = url;
  }).finally(() => URL.revokeObjectURL(url));
}

function refuse(error: unknown): never {
  if (error instanceof ImageError) throw error;
  throw isDomError(error, 'QuotaExceededError') ? new StorageError('diskFull') : new ImageError('unreadable');
}

async function withBitmap(file: File, work: (bitmap: ImageBitmap) => Promise<Blob>): Promise<Blob> {
  refuseOversized(await measure(file));
  // A bitmap is decoded off the main thread, and a file that is cut short is refused.
  const bitmap = await createImageBitmap(file).catch(refuse);
  return work(bitmap)
    .catch(refuse)
    .finally(() => bitmap.close());
}

function blankCanvas({ width, height }: PixelSize): OffscreenCanvasRenderingContext2D {
  const pen = new OffscreenCanvas(width, height).getContext('2d');
  if (!pen) throw new ImageError('unreadable');
  pen.imageSmoothingQuality = 'high';
  return pen;
}

async function shrink(bitmap: ImageBitmap, kind: PictureKind): Promise<Blob> {
  const { width, height } = storedSize(bitmap, kind);
  const { format } = imageEncodings[kind];
  const pen = blankCanvas({ width, height });
  if (format === 'jpeg') {
    // JPEG would turn transparent pixels black; on paper they are blank.
    pen.fillStyle = 'white';
    pen.fillRect(0, 0, width, height);
  }
  pen.drawImage(bitmap, 0, 0, width, height);
  return pen.canvas.convertToBlob({ type: `image/${format}`, quality: jpegQuality });
}

async function sealPngOf(bitmap: ImageBitmap): Promise<Blob> {
  const read: Photo['read'] = async (part, { width, height }) => {
    const pen = blankCanvas({ width, height });
    pen.drawImage(bitmap, part.x, part.y, part.width, part.height, 0, 0, width, height);
    return pen.getImageData(0, 0, width, height);
  };
  const seal = await cutOutSeal({ width: bitmap.width, height: bitmap.height, read });
  const pen = blankCanvas(seal);
  pen.putImageData(new ImageData(new Uint8ClampedArray(seal.data), seal.width), 0, 0);
  return pen.canvas.convertToBlob({ type: 'image/png' });
}

async function store(small: Blob, name: string): Promise<string> {
  const handle = await (await folder()).getFileHandle(name, { create: true });
  try {
    await small.stream().pipeTo(await handle.createWritable());
    return name;
  } catch (error) {
    await images.remove(name);
    throw error;
  }
}

function chosenSeal(file: File): ChosenPicture {
  const name = newImageName('seal');
  const png = withBitmap(file, sealPngOf);
  return {
    preview: png.then(async (blob) => imageDataUri(name, await blobToBase64(blob))),
    store: async () => store(await png, name).catch(refuse),
  };
}

export const images: ImageStore = {
  async choose(kind) {
    const file = await chooseFile();
    if (!file) return null;
    if (kind === 'seal') return chosenSeal(file);
    const shrunk = () => withBitmap(file, (bitmap) => shrink(bitmap, kind));
    return { store: async () => store(await shrunk(), newImageName(kind)).catch(refuse) };
  },

  async read(name) {
    if (!isImageName(name)) return null;
    try {
      const handle = await (await folder()).getFileHandle(name);
      const base64 = await blobToBase64(await handle.getFile());
      return base64 ? imageDataUri(name, base64) : null;
    } catch {
      return null;
    }
  },

  async list() {
    // TypeScript's DOM library does not declare the folder's iterators.
    const listed = (await folder()) as FileSystemDirectoryHandle & { keys(): AsyncIterable<string> };
    const names = [];
    for await (const name of listed.keys()) names.push(name);
    return names.filter(isImageName);
  },

  async remove(name) {
    if (!isImageName(name)) return;
    try {
      await (await folder()).removeEntry(name);
    } catch (error) {
      if (!isDomError(error, 'NotFoundError')) throw error;
    }
  },
};
