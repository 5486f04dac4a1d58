import { randomUUID } from 'node:crypto';

import type { ImagePickerOptions } from 'expo-image-picker';

import { codedError } from './codedError';
import { disk, pathOf, uriOf } from './disk';
import { SystemDialog } from './systemDialog';

type Size = { width: number; height: number };
/** An image file here is this, as JSON. The size is the upright one. */
type Picture = Size & { format: string; transparent?: boolean; broken?: boolean; location?: string };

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

function writePicture(folder: string, picture: Picture) {
  const path = `/cache/${folder}/${randomUUID()}.${picture.format}`;
  disk.write(path, JSON.stringify(picture));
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

function manipulate(uri: string) {
  let source: Picture | undefined;
  let resized: Size | undefined;
  const context = nativeObject({
    resize(size: Size): unknown {
      resized = size;
      return context;
    },
    async renderAsync() {
      source ??= decode(uri);
      const { width, height } = resized ?? source;
      const hadAlpha = source.transparent === true;
      return nativeObject({
        width,
        height,
        saveAsync: async ({ format = 'jpeg' } = {}) =>
          writePicture('ImageManipulator', {
            width,
            height,
            format,
            transparent: hadAlpha && format === 'png',
          }),
      });
    },
  });
  return context;
}

export const expoImageManipulator = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' },
};
