import { useFittedSize, widthOf } from '@/components/fitText';
import { useLineWidth } from '@/components/lineWidth';
import { useLargeText } from '@/components/useLayout';
import { useLimitedTextScale } from '@/components/useTypeStyle';
import { typeOf, unitOf } from '@/lib/fields/fieldTypes';
import { exampleOf } from '@/lib/fields/keyboards';
import { theme } from '@/theme/theme';
import type { FieldDef } from '@/types/template';

// The gap before a unit or a button.
const GAP = 4;
const CALENDAR = theme.size.target - theme.gap.snug;

const reservedIn = (field: FieldDef) => GAP + (typeOf(field).hasCalendar && !field.derive ? CALENDAR : 0);

export const staysOnOneLine = (field: FieldDef) => typeOf(field).longValue !== undefined;

export function placeholderOf(field: FieldDef): string | undefined {
  const example = exampleOf(field);
  return example && `예: ${example}`;
}

/** A field shares its line only where a long value of its type fits the half, so typing seldom moves it. */
export function useSharesLine(field: FieldDef, value: string): boolean {
  const line = useLineWidth();
  const scale = useLimitedTextScale();
  const largeText = useLargeText();
  if (!field.half || field.options || largeText) return false;
  const room = (line - theme.gap.card) / 2 - reservedIn(field);
  const texts = staysOnOneLine(field) ? [typeOf(field).longValue, value] : [placeholderOf(field)];
  const look = field.derive ? 'title' : 'input';
  return texts.every((text = '') => widthOf(text + unitOf(field), look, scale) <= room);
}

/** For a figure and its unit, where even the whole line is too short. */
export function useFigureSize(field: FieldDef, value: string) {
  const shown = (value || (placeholderOf(field) ?? '')) + unitOf(field);
  return useFittedSize(staysOnOneLine(field) ? [shown] : [], 'input', reservedIn(field));
}
