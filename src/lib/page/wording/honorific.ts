const FORMAL = / ?(?:귀[하중]|貴[下中])$/;
const FRIENDLY = /(?:님|님께| 께| 씨| 앞| 제위| 여러분)$/;
// 김순님 is a whole name, not 김순 with 님.
const NAME_ENDING_IN_NIM = /(?:^| )[가-힣][순정복금옥덕점길귀]님$/;

export const hasHonorific = (addressee: string): boolean =>
  FORMAL.test(addressee) || (FRIENDLY.test(addressee) && !NAME_ENDING_IN_NIM.test(addressee));

/** A name and the 귀하 or 귀중 that is set apart after it. The form's own gives way to any that was typed. */
export function splitHonorific(typed: string, own: string): { name: string; honorific: string } {
  if (!hasHonorific(typed)) return { name: typed, honorific: own };
  const name = typed.replace(FORMAL, '');
  return { name, honorific: typed.slice(name.length).trim() };
}
