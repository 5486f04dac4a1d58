// Only the name itself tells Kim, Minsu from John, Mary. These are Korea's commonest, and some from abroad.
const FAMILY_NAMES = `
  kim gim lee yi rhee park pak bak choi choe jung jeong chung kang gang cho jo yoon yun jang chang lim im yim
  han oh seo suh shin sin kwon gwon hwang ahn an song jeon jun chun hong yoo yu ryu ko koh go moon mun yang
  son sohn bae baek paik heo hur huh nam shim sim noh no roh ha kwak gwak sung seong cha joo ju woo koo ku gu
  min na jin ji um eom chae won cheon bang kong gong hyun ham byun byeon yeom yeo choo chu do so seok
  wang li zhang liu chen nguyen tran le pham sato suzuki tanaka takahashi smith johnson williams brown jones`;
const FAMILY_NAME = `(?:${FAMILY_NAMES.trim().split(/\s+/).join('|')})`;
// Kim, Minsu and 김, 민수. A part with a space before its comma is a whole name.
const FAMILY_NAME_FIRST = new RegExp(
  String.raw`((?:^|,)\s*)(?:${FAMILY_NAME}\s*,(?=\s*[a-zà-ɏ])|[가-힣]\s*,(?=\s*[가-힣]{1,2}\s*(?:,|외|$)))`,
  'gi',
);
const SUFFIX = /,\s*(?:jr|sr|ph\.?d|m\.?d|ltd|inc)\b\.?/gi;

/** The people that one cell names: 홍길동, 심청 is two, and 홍길동 외 2명 is three, but Kim, Minsu is one. */
export function headcountOf(names: string): number {
  // A comma in brackets belongs to a title, as in 홍길동(영업, 기획).
  const bare = names
    .replace(/[(（][^)）]*[)）]/g, '')
    .replace(/[，、]/g, ',')
    .replace(SUFFIX, '');
  const others = /외\s*(\d{1,4})\s*[명인]/.exec(bare)?.[1] ?? 0;
  const named = bare
    .replace(FAMILY_NAME_FIRST, '$1')
    .split(',')
    .filter((name) => name.trim() !== '').length;
  return names === '' ? 0 : Math.max(1, named) + Number(others);
}
