const POSITION =
  /^(부?(회장|사장|대표|원장|소장|팀장|위원장)|대표이사|(본부|센터|파트|그룹|공장|지점)장|[부차과계실국점반]장|전무|상무|이사|감사|고문|대리|주임|사원|인턴|수석|책임|선임|매니저|프로|(수석|책임|선임)?연구원|교수|교사|강사|위원|간사|총무|주무관|사무관)님?$/;

/** 팀장 or 대리, as opposed to a name. */
export const isPosition = (word: string): boolean => POSITION.test(word);

const ORGANISATION = /^..+(학교|대학|병원|협회|재단|은행|상사|물산|\(주\)|㈜)$|^(\(주\)|㈜)./;

/** 영업팀, 총무부 or 가나대학교. A name of three syllables may end in 실, 과 or 국, so those endings need a longer word. */
export const isDepartment = (word: string): boolean =>
  /.(팀|본부|센터|연구소|지점|사업부)$|^..+부$|^...+[실과국]$/.test(word) || ORGANISATION.test(word);

// Only the name itself tells Kim, Minsu from John, Mary. These are Korea's commonest, and some from abroad.
const FAMILY_NAMES = new Set(
  `
  kim gim lee yi rhee park pak bak choi choe jung jeong chung kang gang cho jo yoon yun jang chang lim im yim
  han oh seo suh shin sin kwon gwon hwang ahn an song jeon jun chun hong yoo yu ryu ko koh go moon mun yang
  son sohn bae baek paik heo hur huh nam shim sim noh no roh ha kwak gwak sung seong cha joo ju woo koo ku gu
  min na jin ji um eom chae won cheon bang kong gong hyun ham byun byeon yeom yeo choo chu do so seok
  wang li zhang liu chen nguyen tran le pham sato suzuki tanaka takahashi smith johnson williams brown jones`
    .trim()
    .split(/\s+/),
);
const isFamilyName = (word: string) => FAMILY_NAMES.has(word.trim().toLowerCase());

/** Puts `Kim` and `Minsu` together again after a list was split at its commas. `Kim, Lee` stays two. */
export const joinFamilyNames = (parts: string[]): string[] =>
  parts.reduce<string[]>((names, part) => {
    const isGivenName = /^\s*[a-zà-ɏ]/i.test(part) && !isFamilyName(part) && isFamilyName(names.at(-1) ?? '');
    return isGivenName ? [...names.slice(0, -1), `${names.at(-1)}, ${part}`] : [...names, part];
  }, []);
