import { Directory, File, Paths } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';

import { isImageName } from '@/lib/document/imageNames';
import { ImageError, StorageError } from '@/lib/errors';
import { cutOutSeal } from '@/lib/seal/cutOutSeal';
import type { Photo } from '@/lib/seal/pixels';
import type { ChosenPicture, ImageStore } from '@/types/ports';
import type { PictureKind } from '@/types/template';

import { failedOnFullDisk } from './diskFull';
import {
  imageDataUri,
  imageEncodings,
  imagesFolder,
  jpegQuality,
  newImageName,
  refuseOversized,
  storedSize,
} from './imageRules';
import { removeIfPresent } from './removeIfPresent';

const folder = () => new Directory(Paths.document, imagesFolder);

/** Bitmaps are native memory, which the garbage collector is slow to give back. */
async function rendered<Result>(
  context: ImageManipulatorContext,
  work: (bitmap: ImageRef) => Promise<Result>,
) {
  let bitmap: ImageRef | undefined;
  try {
    bitmap = await context.renderAsync();
    return await work(bitmap);
  } finally {
    bitmap?.release();
    context.release();
  }
}

/** The manipulator turns the image upright as it loads, and writes none of the original's metadata. */
async function withBitmap<Result>(picked: ImagePickerAsset, work: (upright: ImageRef) => Promise<Result>) {
  try {
    refuseOversized(picked);
    return await rendered(ImageManipulator.manipulate(picked.uri), work);
  } catch (error) {
    return refuse(error);
  } finally {
    removeIfPresent(new File(picked.uri));
  }
}

const saved = (context: ImageManipulatorContext, format: SaveFormat) =>
  rendered(
    context,
    async (bitmap) => new File((await bitmap.saveAsync({ format, compress: jpegQuality })).uri),
  );

async function shrinkAndStore(upright: ImageRef, kind: PictureKind): Promise<string> {
  const format = imageEncodings[kind].format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const size = storedSize(upright, kind);
  return store(await saved(ImageManipulator.manipulate(upright).resize(size), format), newImageName(kind));
}

/** A phone gives JavaScript no pixels, so they go through a PNG file. */
async function sealPngOf(upright: ImageRef): Promise<Uint8Array> {
  const { fromPng, toPng } = await import('@/lib/seal/png');
  const read: Photo['read'] = async ({ x: originX, y: originY, width, height }, size) => {
    const part = ImageManipulator.manipulate(upright).crop({ originX, originY, width, height });
    const file = await saved(part.resize(size), SaveFormat.PNG);
    return fromPng(await file.bytes().finally(() => removeIfPresent(file)));
  };
  return toPng(await cutOutSeal({ width: upright.width, height: upright.height, read }));
}

function chosenSeal(picked: ImagePickerAsset): ChosenPicture {
  const name = newImageName('seal');
  const png = withBitmap(picked, sealPngOf);
  const base64Of = (bytes: Uint8Array) =>
    btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  return {
    preview: png.then((bytes) => imageDataUri(name, base64Of(bytes))),
    async store() {
      const bytes = await png;
      const file = new File(Paths.cache, name);
      try {
        await file.write(bytes);
        return await store(file, name);
      } catch (error) {
        removeIfPresent(file);
        return refuse(error);
      }
    },
  };
}

async function store(small: File, name: string): Promise<string> {
  try {
    // Android's encoder does not report a failed write.
    if (!small.size) throw new ImageError('unreadable');
    folder().create({ idempotent: true });
    await small.move(new File(folder(), name));
    return name;
  } catch (error) {
    removeIfPresent(small);
    throw error;
  }
}

function refuse(error: unknown): never {
  if (error instanceof ImageError && error.fault !== 'unreadable') throw error;
  throw failedOnFullDisk(error) ? new StorageError('diskFull') : new ImageError('unreadable');
}

export const images: ImageStore = {
  async choose(kind) {
    // At quality 1 and without editing, the picker copies the file as it is and needs no permission.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 }).catch(refuse);
    const picked = assets?.[0];
    if (!picked) return null;
    if (kind === 'seal') return chosenSeal(picked);
    return { store: () => withBitmap(picked, (upright) => shrinkAndStore(upright, kind)) };
  },

  async read(name) {
    if (!isImageName(name)) return null;
    const base64 = await new File(folder(), name).base64().catch(() => null);
    return base64 ? imageDataUri(name, base64) : null;
  },

  async list() {
    const entries = folder().exists ? folder().list() : [];
    return entries.map((entry) => entry.name).filter(isImageName);
  },

  async remove(name) {
    if (isImageName(name)) removeIfPresent(new File(folder(), name));
  },
};
