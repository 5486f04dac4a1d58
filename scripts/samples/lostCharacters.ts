import { type FilledForm, placesIn } from '@/lib/document/fillForm';

/** The characters that were typed into the form's texts more often than they are printed. */
export function lostCharacters(form: FilledForm, printed: string): string[] {
  const typed = placesIn(form)
    .filter(({ field }) => !field.derive && (field.type === 'text' || field.type === 'multiline'))
    .map(({ key }) => form.read(key).text)
    .join('');
  const owed = new Map<string, number>();
  for (const character of typed.replace(/\s/g, '')) owed.set(character, (owed.get(character) ?? 0) + 1);
  for (const character of printed) owed.set(character, (owed.get(character) ?? 0) - 1);
  return [...owed].filter(([, count]) => count > 0).map(([character]) => character);
}
