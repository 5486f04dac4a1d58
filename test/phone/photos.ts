import { randomUUID } from 'node:crypto';

import { drawScene, type Scene } from '@test/pictures/sealPhoto';
import type { ImagePickerOptions } from 'expo-image-picker';

import type { PixelBox } from '@/lib/seal/pixels';
import { toPng } from '@/lib/seal/png';

import { codedError } from './codedError';
import { disk, pathOf, uriOf } from './disk';
import { SystemDialog } from './systemDialog';

type Size = { width: number; height: number };
/** An image file here is this, as JSON, but for a PNG that the manipulator wrote. The size is the upright one. */
type Picture = Size & { format: string; scene?: Scene; broken?: boolean; location?: string };

const cameraPhoto: Picture = { width: 3024, height: 4032, format: 'heic', location: '37.5665,126.9780' };

export const photoPicker = new SystemDialog<ImagePickerOptions>();

export const photoLibrary = {
  /** What the user picks. */
  picture: cameraPhoto,
  /** Files whose pixels were decoded. */
  decoded: 0,
  /** Native bitmaps and contexts not yet released. */
  unreleased: 0,
  reset: () => Object.assign(photoLibrary, { picture: cameraPhoto, decoded: 0, unreleased: 0 }),
};

function writePicture(
  folder: string,
  picture: Picture,
  content: string | Uint8Array = JSON.stringify(picture),
) {
  const path = `/cache/${folder}/${randomUUID()}.${picture.format}`;
  disk.write(path, content);
  return { uri: uriOf(path), width: picture.width, height: picture.height };
}

export const expoImagePicker = {
  async launchImageLibraryAsync(options: ImagePickerOptions) {
    const answer = await photoPicker.open(options);
    if (answer === 'fail') throw codedError('ERR_FAILED_TO_READ_IMAGE', 'Failed to read picked image');
    if (answer === 'cancel') return { canceled: true, assets: null };
    return { canceled: false, assets: [writePicture('ImagePicker', photoLibrary.picture)] };
  },
};

function nativeObject<Members>(members: Members) {
  photoLibrary.unreleased++;
  return { ...members, release: () => void photoLibrary.unreleased-- };
}

function decode(uri: string): Picture {
  const picture: Picture = JSON.parse(disk.text(pathOf(uri)) ?? '{"broken":true}');
  if (picture.broken) throw codedError('ERR_IMAGE_LOADING_FAILED', `Could not load the image: ${uri}`);
  photoLibrary.decoded++;
  return picture;
}

type Bitmap = { picture: Picture };

function manipulate(source: string | Bitmap) {
  let part: PixelBox | undefined;
  let resized: Size | undefined;
  const context = nativeObject({
    crop({ originX: x, originY: y, ...size }: Size & { originX: number; originY: number }): unknown {
      part = { x, y, ...size };
      return context;
    },
    resize(size: Size): unknown {
      resized = size;
      return context;
    },
    async renderAsync() {
      const picture = typeof source === 'string' ? decode(source) : source.picture;
      const box = part ?? { ...picture, x: 0, y: 0 };
      if (box.x + box.width > picture.width || box.y + box.height > picture.height) {
        throw codedError('ERR_IMAGE_INVALID_CROP', 'Invalid crop options has been passed');
      }
      const { width, height } = resized ?? box;
      const png = () => toPng(drawScene(picture.scene ?? {}, picture, box, { width, height }));
      return nativeObject({
        picture,
        width,
        height,
        saveAsync: async ({ format = 'jpeg' } = {}) =>
          writePicture('ImageManipulator', { width, height, format }, format === 'png' ? png() : undefined),
      });
    },
  });
  return context;
}

export const expoImageManipulator = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' },
};
