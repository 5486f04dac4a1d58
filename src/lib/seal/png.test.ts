import { encode } from 'fast-png';

import { fromPng } from './png';

test.each([
  ['grey', { channels: 1, data: Uint8Array.of(9) }, [9, 9, 9, 255]],
  ['grey with alpha', { channels: 2, data: Uint8Array.of(9, 7) }, [9, 9, 9, 7]],
  ['opaque', { channels: 3, data: Uint8Array.of(1, 2, 3) }, [1, 2, 3, 255]],
  ['16-bit', { depth: 16 as const, data: Uint16Array.of(256, 512, 768, 65535) }, [1, 2, 3, 255]],
])('a PNG that is %s is read as four bytes a pixel', (_, png, expected) => {
  expect([...fromPng(encode({ width: 1, height: 1, ...png })).data]).toEqual(expected);
});
