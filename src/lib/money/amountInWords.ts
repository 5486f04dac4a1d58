export const DIGIT_WORDS = '영일이삼사오육칠팔구';
const PLACE_WORDS = ['', '십', '백', '천'];
const GROUPS = [
  { word: '조', size: 1_0000_0000_0000n },
  { word: '억', size: 1_0000_0000n },
  { word: '만', size: 1_0000n },
  { word: '', size: 1n },
] as const;

function groupInWords(group: bigint): string {
  return [...String(group)]
    .reverse()
    .map((digit, place) => (digit === '0' ? '' : `${DIGIT_WORDS[Number(digit)]}${PLACE_WORDS[place]}`))
    .reverse()
    .join('');
}

/** The written style, which keeps 일 before every unit. Null below zero and past 9,999조. */
function numberInWords(won: bigint): string | null {
  if (won < 0n || won >= 1_0000_0000_0000_0000n) return null;
  const groups = GROUPS.map(({ word, size }) => {
    const group = (won / size) % 10_000n;
    return group === 0n ? '' : groupInWords(group) + word;
  });
  return groups.join('') || '영';
}

export function amountInWords(won: bigint): string | null {
  const words = numberInWords(won < 0n ? -won : won);
  return words && `일금 ${won < 0n ? '마이너스 ' : ''}${words}원정`;
}
