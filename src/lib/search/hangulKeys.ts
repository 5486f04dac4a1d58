import { disassemble, disassembleToGroups } from 'es-hangul';

import { foldForSearch } from './foldForSearch';

/** The keys pressed to type the text, so that a half-typed 견저 is a prefix of 견적서. */
export const keystrokesOf = (text: string): string => disassemble(foldForSearch(text));

/** Each syllable's 초성; other characters stay. */
export const initialsOf = (text: string): string =>
  disassembleToGroups(foldForSearch(text))
    .map(([first]) => first)
    .join('');
