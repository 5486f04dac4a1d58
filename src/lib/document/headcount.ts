/** The people that one cell names: 홍길동, 심청 is two, and 홍길동 외 2명 is three. */
export function headcountOf(names: string): number {
  // A comma in brackets belongs to a title, as in 홍길동(영업, 기획).
  const bare = names.replace(/[(（][^)）]*[)）]/g, '');
  const others = /외\s*(\d{1,4})\s*[명인]/.exec(bare)?.[1] ?? 0;
  const named = bare.split(/[,，、]/).filter((name) => name.trim() !== '').length;
  return names === '' ? 0 : Math.max(1, named) + Number(others);
}
