import { useFittedSize, widthOf } from '@/components/fitText';
import { useLineWidth } from '@/components/lineWidth';
import { useLargeText } from '@/components/useLayout';
import { useLimitedTextScale } from '@/components/useTypeStyle';
import { fieldTypes, unitOf } from '@/lib/fields/fieldTypes';
import { exampleOf } from '@/lib/fields/keyboards';
import { theme } from '@/theme/theme';
import type { FieldDef, FieldType } from '@/types/template';

/** The types that read as one figure, each with a long ordinary value. The others go on to a new line. */
const LONG_FIGURES: Partial<Record<FieldType, string>> = {
  date: '2027. 12. 28.',
  birthDate: '1995. 12. 28.',
  yearMonth: '2027. 12.',
  time: '14:30',
  number: '999,999.99',
  won: '9,999,999,999',
  phone: '010-0000-0000',
  bizNo: '000-00-00000',
};

// The gap before a unit or a button.
const GAP = 4;
const CALENDAR = theme.size.target - theme.gap.snug;

const reservedIn = (field: FieldDef) =>
  GAP + (fieldTypes[field.type].control === 'calendar' && !field.derive ? CALENDAR : 0);

export const isFigure = (field: FieldDef) => field.type in LONG_FIGURES;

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
  const texts = isFigure(field) ? [LONG_FIGURES[field.type], value] : [placeholderOf(field)];
  const look = field.derive ? 'title' : 'input';
  return texts.every((text = '') => widthOf(text + unitOf(field), look, scale) <= room);
}

/** For a figure and its unit, where even the whole line is too short. */
export function useFigureSize(field: FieldDef, value: string) {
  const shown = (value || (placeholderOf(field) ?? '')) + unitOf(field);
  return useFittedSize(isFigure(field) ? [shown] : [], 'input', reservedIn(field));
}
