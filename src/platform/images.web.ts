import { isImageName } from '@/lib/document/imageNames';
import { ImageError, StorageError } from '@/types/errors';
import type { ImageStore } from '@/types/ports';
import type { PictureKind } from '@/types/template';

import {
  imageDataUri,
  imageEncodings,
  imagesFolder,
  jpegQuality,
  newImageName,
  refuseOversized,
  storedSize,
  type PixelSize,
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

async function reencode(file: File, kind: PictureKind): Promise<Blob> {
  const original = await measure(file);
  refuseOversized(original);
  const { width, height } = storedSize(original, kind);
  const { format } = imageEncodings[kind];
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  if (!pen) throw new ImageError('unreadable');
  if (format === 'jpeg') {
    // JPEG would turn transparent pixels black; on paper they are blank.
    pen.fillStyle = 'white';
    pen.fillRect(0, 0, width, height);
  }
  pen.imageSmoothingQuality = 'high';
  // A bitmap is decoded off the main thread, and a file that is cut short is refused.
  const bitmap = await createImageBitmap(file);
  pen.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return canvas.convertToBlob({ type: `image/${format}`, quality: jpegQuality });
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

function readBase64(file: File): Promise<string | undefined> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

async function shrinkAndStore(file: File, kind: PictureKind): Promise<string> {
  try {
    return await store(await reencode(file, kind), newImageName(kind));
  } catch (error) {
    if (error instanceof ImageError) throw error;
    throw isDomError(error, 'QuotaExceededError')
      ? new StorageError('diskFull')
      : new ImageError('unreadable');
  }
}

export const images: ImageStore = {
  async choose(kind) {
    const file = await chooseFile();
    return file && { store: () => shrinkAndStore(file, kind) };
  },

  async read(name) {
    if (!isImageName(name)) return null;
    try {
      const handle = await (await folder()).getFileHandle(name);
      const base64 = await readBase64(await handle.getFile());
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
