import { countCharacters, takeCharacters } from '@/lib/fields/characters';
import { compactDate } from '@/lib/fields/dateText';

const MAX_BYTES = 200;

// Beyond what file systems forbid, Android's URI parser throws on brackets and misreads ^ # %.
const ILLEGAL = /[\\/:*?"<>|[\]^#%\0-\x1f\x7f-\x9f\u200e\u200f\u2028-\u202e\u2066-\u2069\ud800-\udfff]/gu;

const byteLength = (text: string) => new TextEncoder().encode(text).length;

export function exportFileName(formName: string, title: string, now: Date): string {
  const nameWith = (kept: string) =>
    `${formName}_${kept}_${compactDate(now)}.pdf`.normalize('NFC').replace(ILLEGAL, '_');
  let length = countCharacters(title);
  while (length > 0 && byteLength(nameWith(takeCharacters(title, length))) > MAX_BYTES) length--;
  return nameWith(takeCharacters(title, length));
}
