// Upper bounds in ems over the Korean system faces and the bundled serif, so that no font overflows a line.
const ASCII_BOUNDS: [characters: string, ems: number][] = [
  [' ', 0.33],
  [".,'il", 0.34],
  [':;Ij', 0.42],
  ['!()[]/frt', 0.45],
  ['0123456789"_{|}Jacksvxyz', 0.61],
  ['*-`', 0.64],
  ['$?EFLbdeghnopqu', 0.67],
  ['#+<=>^~BCKPRSTVYZ', 0.74],
  ['ADGHNOQUX', 0.85],
  ['&Mw\\', 1.02],
];
const WIDEST_LETTER = 1.12;
const EMOJI = 1.4;

const asciiBounds = Array.from(
  { length: 128 },
  (_, code) => ASCII_BOUNDS.find(([characters]) => characters.includes(String.fromCharCode(code)))?.[1],
);

function emsOfUnit(code: number): number {
  if (code < 128) return asciiBounds[code] ?? WIDEST_LETTER;
  if ((code >= 0xac00 && code <= 0xd7a3) || (code >= 0x3000 && code <= 0x9fff)) return 1;
  if (code === 0xa0) return emsOfUnit(0x20);
  if (code < 0x500 || code === 0x20a9 || (code >= 0xff00 && code <= 0xffe6)) return WIDEST_LETTER;
  // The first half of a pair carries the width. Cuneiform and hieroglyphs run to several ems.
  if (code >= 0xdc00 && code <= 0xdfff) return 0;
  if (code >= 0xd800 && code < 0xd83c) return 5;
  // Whole phrases as one Arabic ligature, and the two- and three-em dashes.
  if (code >= 0xfdf0 && code <= 0xfdfd) return 11;
  return code === 0x2e3a || code === 0x2e3b ? 3 : EMOJI;
}

/** No wider than this, in ems, with that many ems after each letter. */
export function emsOf(text: string, spacing = 0): number {
  let ems = spacing * text.length;
  for (let at = 0; at < text.length; at++) ems += emsOfUnit(text.charCodeAt(at));
  return ems;
}
