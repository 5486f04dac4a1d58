import { drawScene, type Scene, sealPhoto } from '@test/pictures/sealPhoto';

import { cutOutSeal } from './cutOutSeal';
import type { Pixels } from './pixels';

const BLACK: Scene = { ink: [40, 40, 45] };

/** The share of pixels that are ink in only one of the result and a perfect cut-out that fills the same box. */
function errorOf({ width, height, data }: Pixels, { turn }: Scene): number {
  const size = { width, height };
  const perfect = drawScene({ turn, diameter: 1, cutOut: true }, size, { x: 0, y: 0, ...size }, size).data;
  let wrong = 0;
  for (let at = 3; at < data.length; at += 4) if (data[at]! > 127 !== perfect[at]! > 127) wrong++;
  return wrong / (width * height);
}

test.each<[string, Scene]>([
  ['on white paper', {}],
  ['small and off centre', { diameter: 0.12, centre: [0.3, 0.75] }],
  ['filling the frame', { diameter: 1 }],
  ['tilted, on yellowish paper', { turn: 0.4, paper: [235, 215, 160] }],
  ['in dim light', { paper: [90, 80, 66], grain: 10 }],
  ['in pale ink', { ink: [245, 170, 170] }],
  ['half in a shadow', { shadow: 0.45 }],
  ['on ruled paper on a wooden desk', { ruled: true, desk: [120, 80, 45] }],
  ['in black ink', BLACK],
  ['in black ink, filling the frame', { ...BLACK, diameter: 1 }],
  ['in black ink, half in a shadow, on a dark desk', { ...BLACK, shadow: 0.4, desk: [35, 35, 35] }],
  ['in blue ink', { ink: [40, 60, 170] }],
])('a seal %s comes out as the mark alone', async (_, scene) => {
  const seal = await cutOutSeal(sealPhoto(scene));
  expect(Math.abs(seal.width - seal.height)).toBeLessThan(5);
  expect(seal.width).toBeGreaterThan(340);
  expect(errorOf(seal, scene)).toBeLessThan(0.04);
  expect([seal.data[3], seal.data.at(-1)]).toEqual([0, 0]);
});

test('the ink keeps its own colour, not that of the light', async () => {
  const colourOf = async (scene: Scene) => (await cutOutSeal(sealPhoto(scene))).data.slice(0, 3);
  const [red = 0, green = 0, blue = 0] = await colourOf({ paper: [110, 95, 60] });
  expect([red > 170, green < 60, blue < 60]).toEqual([true, true, true]);
  expect(Math.max(...(await colourOf({ ...BLACK, paper: [235, 215, 160] })))).toBeLessThan(60);
});

test('a transparent picture is only made small', async () => {
  const photo = sealPhoto({ cutOut: true }, { width: 960, height: 720 });
  const seal = await cutOutSeal(photo);
  const untouched = await photo.read({ x: 0, y: 0, width: 960, height: 720 }, { width: 480, height: 360 });
  expect(Buffer.compare(Buffer.from(seal.data), Buffer.from(untouched.data))).toBe(0);
});

test.each<[string, Scene]>([
  ['bare paper', {}],
  ['dim, grainy paper', { paper: [70, 64, 55], grain: 16 }],
  ['paper with a shadow, on a desk', { shadow: 0.5, desk: [120, 80, 45] }],
  ['ruled paper', { ruled: true }],
  ['darkness', { paper: [6, 6, 6], grain: 8 }],
  ['nothing but transparency', { cutOut: true }],
])('a picture of %s has no mark', async (_, scene) => {
  await expect(cutOutSeal(sealPhoto({ ...scene, ink: null }))).rejects.toMatchObject({ fault: 'noMark' });
});
