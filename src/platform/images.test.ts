import { disk, photoLibrary, photoPicker } from '@test/phone';

import { ImageError, StorageError } from '@/lib/errors';
import { fromPng } from '@/lib/seal/png';

import { images } from './images';

const stored = (name) => JSON.parse(disk.text(`/document/images/${name}`));
async function pick(kind) {
  const chosen = await images.choose(kind);
  await chosen?.preview;
  return chosen?.store() ?? null;
}
const storedPixels = (name) => fromPng(disk.bytes(`/document/images/${name}`));
const failure = (kind) => pick(kind).catch((error) => [error.constructor, error.fault]);

// However a pick ends, it leaves no copy and no bitmap behind.
afterEach(() => expect([disk.paths('/cache'), photoLibrary.unreleased]).toEqual([[], 0]));

it('keeps a seal as a small transparent PNG', async () => {
  photoLibrary.picture = { width: 2000, height: 1000, format: 'png', scene: { cutOut: true } };
  const name = await pick('seal');
  expect(name).toMatch(/^[\da-f-]{36}\.png$/);
  const { width, height, data } = storedPixels(name);
  expect([width, height, data[3]]).toEqual([480, 240, 0]);
});

it('cuts a small seal out of a camera photo, decoding it once, and stores what was previewed', async () => {
  photoLibrary.picture = {
    width: 3024,
    height: 4032,
    format: 'heic',
    scene: { diameter: 0.2, centre: [0.8, 0.2] },
  };
  const chosen = await images.choose('seal');
  const preview = await chosen.preview;
  expect(disk.paths()).toEqual([]);
  const name = await chosen.store();
  const { width, height, data } = storedPixels(name);
  // Read at 480 pixels, and then trimmed to the ink.
  expect([Math.min(width, height) > 455, Math.max(width, height) <= 480, data[3]]).toEqual([true, true, 0]);
  expect([await images.read(name), photoLibrary.decoded]).toEqual([preview, 1]);
});

it('refuses a seal with no mark', async () => {
  photoLibrary.picture = { width: 640, height: 480, format: 'jpeg', scene: { ink: null } };
  expect(await failure('seal')).toEqual([ImageError, 'noMark']);
});

it('reports a disk that fills while the seal is looked at', async () => {
  const chosen = await images.choose('seal');
  await chosen.preview;
  disk.full = true;
  await expect(chosen.store()).rejects.toMatchObject({ fault: 'diskFull' });
});

it('keeps a camera photo as a JPEG without its location', async () => {
  expect(stored(await pick('photo'))).toEqual({
    width: 1050,
    height: 1400,
    format: 'jpeg',
  });
});

it.each([
  ['small', [120, 160], [120, 160]],
  ['hair-thin', [9000, 1], [1400, 1]],
  ['50-megapixel', [8160, 6120], [1400, 1050]],
])('sizes a %s image', async (_, [width, height], expected) => {
  photoLibrary.picture = { width, height, format: 'jpeg' };
  const result = stored(await pick('photo'));
  expect([result.width, result.height]).toEqual(expected);
});

it('opens the picker in the way that needs no permission and keeps transparency', async () => {
  await pick('seal');
  expect(photoPicker.opened).toEqual([{ mediaTypes: ['images'], quality: 1 }]);
});

it('changes nothing on a cancel', async () => {
  photoPicker.answer = 'cancel';
  expect(await pick('seal')).toBeNull();
  expect(await images.list()).toEqual([]);
});

it('refuses a 200-megapixel image without decoding it', async () => {
  photoLibrary.picture = { width: 16320, height: 12240, format: 'jpeg' };
  expect(await failure('photo')).toEqual([ImageError, 'tooLarge']);
  expect(photoLibrary.decoded).toBe(0);
});

it('refuses a broken image', async () => {
  photoLibrary.picture = { width: -1, height: -1, format: 'jpeg', broken: true };
  expect(await failure('photo')).toEqual([ImageError, 'unreadable']);
});

it('reports a picker that fails', async () => {
  photoPicker.answer = 'fail';
  expect(await failure('seal')).toEqual([ImageError, 'unreadable']);
});

it('reports a full disk', async () => {
  disk.full = true;
  expect(await failure('seal')).toEqual([StorageError, 'diskFull']);
  expect(await images.list()).toEqual([]);
});

it('gives each pick a name of its own, to read, list and remove', async () => {
  const first = await pick('seal');
  const second = await pick('photo');
  const base64 = (name) => disk.bytes(`/document/images/${name}`).toString('base64');
  expect(await images.read(first)).toBe(`data:image/png;base64,${base64(first)}`);
  expect(await images.read(second)).toBe(`data:image/jpeg;base64,${base64(second)}`);
  await images.remove(first);
  await images.remove(first);
  expect(await images.list()).toEqual([second]);
  expect(await images.read(first)).toBeNull();
});

it.each(['', '..', '../SQLite/documents.db', '[1].png'])(
  'treats the damaged name "%s" as missing',
  async (name) => {
    disk.write('/document/SQLite/documents.db', 'rows');
    expect(await images.read(name)).toBeNull();
    await images.remove(name);
    expect(disk.paths()).toEqual(['/document/SQLite/documents.db']);
  },
);
