import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';

import { isImageName } from '@/lib/document/imageNames';
import { ImageError, StorageError } from '@/types/errors';
import type { ImageStore } from '@/types/ports';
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

/** The manipulator turns the image upright as it loads, and writes none of the original's metadata. */
async function reencode(original: File, kind: PictureKind): Promise<File> {
  const context = ImageManipulator.manipulate(original.uri);
  // Bitmaps are native memory, which the garbage collector is slow to give back.
  const held: { release(): void }[] = [context];
  try {
    const upright = await context.renderAsync();
    held.push(upright);
    const small = await context.resize(storedSize(upright, kind)).renderAsync();
    held.push(small);
    const format = imageEncodings[kind].format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG;
    return new File((await small.saveAsync({ format, compress: jpegQuality })).uri);
  } finally {
    held.forEach((bitmap) => bitmap.release());
  }
}

async function shrinkAndStore(picked: ImagePickerAsset, kind: PictureKind): Promise<string> {
  const original = new File(picked.uri);
  try {
    refuseOversized(picked);
    const small = await reencode(original, kind);
    return await store(small, newImageName(kind));
  } finally {
    removeIfPresent(original);
  }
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
  if (error instanceof ImageError && error.fault === 'tooLarge') throw error;
  throw failedOnFullDisk(error) ? new StorageError('diskFull') : new ImageError('unreadable');
}

export const images: ImageStore = {
  async choose(kind) {
    // At quality 1 and without editing, the picker copies the file as it is and needs no permission.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 }).catch(refuse);
    const picked = assets?.[0];
    return picked ? { store: () => shrinkAndStore(picked, kind).catch(refuse) } : null;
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
