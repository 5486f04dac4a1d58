import type { Problem } from '@/lib/fields/parsedValue';

type State = { example?: string; required?: boolean; unit?: string; problem?: Problem };

/** A hint for a phone's screen reader, which is told nothing by `aria-required` and `aria-invalid`. */
export function spokenState({ example, required, unit, problem }: State): string | undefined {
  const parts = [
    required && '필수 항목',
    example,
    unit && `단위 ${unit}`,
    problem && `${problem.severity === 'error' ? '오류' : '확인'}: ${problem.message}`,
  ];
  return parts.filter(Boolean).join(', ') || undefined;
}
