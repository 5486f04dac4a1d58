import { type FilledForm, placesIn } from '@/lib/document/fillForm';
import { holdsText } from '@/lib/fields/fieldTypes';

/** The characters that were typed into the form's texts more often than they are printed. */
export function lostCharacters(form: FilledForm, printed: string): string[] {
  const texts = placesIn(form)
    .filter(({ field }) => !field.derive && holdsText(field))
    .map(({ key }) => form.read(key).text);
  // A value that another one holds, such as a company named after its representative, may be printed once.
  const typed = [...new Set(texts)]
    .filter((text, _, all) => !all.some((other) => other !== text && other.includes(text)))
    .join('');
  const owed = new Map<string, number>();
  for (const character of typed.replace(/\s/g, '')) owed.set(character, (owed.get(character) ?? 0) + 1);
  for (const character of printed) owed.set(character, (owed.get(character) ?? 0) - 1);
  return [...owed].filter(([, count]) => count > 0).map(([character]) => character);
}
