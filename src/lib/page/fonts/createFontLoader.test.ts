import { createFontLoader } from './createFontLoader';

test('reads a file once, and one that failed again', async () => {
  let online = false;
  const read = jest.fn(async (file) => {
    if (file === 'rare' && !online) throw new Error('offline');
    return file.toUpperCase();
  });
  const load = createFontLoader(read);
  expect(await load(['common', 'rare'])).toEqual({ common: 'COMMON' });
  online = true;
  expect(await load(['common', 'rare'])).toEqual({ common: 'COMMON', rare: 'RARE' });
  expect(read.mock.calls.flat()).toEqual(['common', 'rare', 'rare']);
});
