import { sansJson } from '@/templates/generated/sans';
import { sansBoldJson } from '@/templates/generated/sansBold';
import { serifJson } from '@/templates/generated/serif';
import type { FaceMetrics } from '@/types/fontMetrics';
import type { Face } from '@/types/marks';

/** By character code: its advance in ems, and its file's place in `names`, where 0 is none. */
type Glyphs = { advances: Float32Array; files: Uint16Array; names: (string | undefined)[] };

const CODES = 0x10000;
const COMMON_FILES = 20;

function onceForEachFace<Value>(make: (face: Face) => Value): (face: Face) => Value {
  const made: Partial<Record<Face, Value>> = {};
  return (face) => (made[face] ??= make(face));
}

export const metricsOf = onceForEachFace<FaceMetrics>((face) =>
  JSON.parse({ sans: sansJson, sansBold: sansBoldJson, serif: serifJson }[face]),
);

/** The serif has no Hanja or accented letters, and takes them from the bold sans. */
const faceAndFallbacks = (face: Face): Face[] => (face === 'serif' ? ['serif', 'sansBold'] : [face]);

export const glyphsOf = onceForEachFace<Glyphs>((face) => {
  const glyphs: Glyphs = {
    advances: new Float32Array(CODES),
    files: new Uint16Array(CODES),
    names: [undefined],
  };
  for (const { name, widths } of faceAndFallbacks(face).reverse().flatMap(metricsOf)) {
    const place = glyphs.names.push(name) - 1;
    for (const { ems, characters } of widths) {
      for (let at = 0; at < characters.length; at++) {
        glyphs.files[characters.charCodeAt(at)] = place;
        glyphs.advances[characters.charCodeAt(at)] = ems;
      }
    }
  }
  return glyphs;
});

/** The files that most papers keep to. */
export const commonFontFiles = (): string[] =>
  (['sans', 'sansBold', 'serif'] as const)
    .flatMap((face) => metricsOf(face).slice(0, COMMON_FILES))
    .map(({ name }) => name);
