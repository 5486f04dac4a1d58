const HONORIFICS = /(?: ?귀[하중]){1,2}$/;
// Only where it cannot be the end of a given name.
const NIM = /( |대표|이사|[사회원팀부과차실]장|담당자|고객|선생)님$/;

/**
 * A name and the one honorific that follows it: never two, and never 님 귀하. An honorific typed after the
 * name wins over the form's own.
 */
export function splitHonorific(addressed: string): { name: string; honorific: string } {
  const found = HONORIFICS.exec(addressed)?.[0];
  if (!found) return { name: addressed, honorific: '' };
  const name = addressed.slice(0, -found.length).replace(NIM, '$1').trimEnd();
  return { name, honorific: found.trim().slice(0, 2) };
}
