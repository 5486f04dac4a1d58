import { josa, numberToHangul } from 'es-hangul';

/** Each pair, and how it is written after a blank for the pen or a name that cannot be sounded out. */
const UNDECIDED = {
  '은/는': '은(는)',
  '이/가': '이(가)',
  '을/를': '을(를)',
  '와/과': '과(와)',
  '으로/로': '(으)로',
} as const;

type Particle = keyof typeof UNDECIDED;

export const isParticle = (name: string): name is Particle => Object.hasOwn(UNDECIDED, name);

// A particle agrees with the word before a bracket: 한빛산업(주)은.
const UNSPOKEN_END = /(?:\([^()]*\)|\[[^[\]]*\]|[^\da-z가-힣À-žぁ-ヺ一-鿿])$/i;

function withoutUnspokenEnd(name: string): string {
  const shorter = name.replace(UNSPOKEN_END, '');
  return shorter === name ? name : withoutUnspokenEnd(shorter);
}

/** A syllable that ends as the word does in Korean: LG is 엘지, Design 디자인, Market 마켓, Mart 마트. */
function soundOfLatin(word: string): string {
  const isSpelledOut = !/[aeiou]/i.test(word) || word.length === 1 || /^[A-Z]{2,3}$/.test(word);
  if (isSpelledOut) {
    if (/[lr]$/i.test(word)) return '엘';
    return /[mn]$/i.test(word) ? '엔' : '이';
  }
  if (/le?$/i.test(word)) return '엘';
  return /(?:[mn]e?|ng|ook|oup|[^aeiou][aeiou](?:ck|[bcpt]))$/i.test(word) ? '엔' : '이';
}

function soundOf(name: string): string | undefined {
  const [, hangul, digits, latin] = /([가-힣])$|(\d{1,12})$|([a-z]+)$/i.exec(withoutUnspokenEnd(name)) ?? [];
  if (digits) return numberToHangul(Number(digits));
  return latin ? soundOfLatin(latin) : hangul;
}

/** The particle alone, since a bracket may stand between it and its name. */
export function particleAfter(name: string, particle: Particle): string {
  const sound = soundOf(name);
  return sound ? josa.pick(sound, particle) : UNDECIDED[particle];
}
