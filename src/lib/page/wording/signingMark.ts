const TYPED_MARK = / ?(?:\((?:인|印|직인|날인|서명|서명 ?(?:또는|\/) ?(?:인|날인))\)|㊞)$/;

/** A name and its place to sign. A typed (인) stands in that place instead of the form's own. */
export function splitSigningMark(typed: string, own?: string): { text: string; mark?: string } {
  const text = own ? typed.replace(TYPED_MARK, '') : typed;
  return { text, mark: typed.slice(text.length).trim() || own };
}
