import { Card } from '@/components/Card';
import { AmountLine } from '@/features/editor/money/AmountLine';
import { columnSum } from '@/lib/document/fillForm';
import { unitOf } from '@/lib/fields/fieldTypes';
import type { Repeat, Section } from '@/types/template';

/** The sums that the printed table ends with. */
export function ColumnSums({ section, repeat }: { section: Section; repeat: Repeat }) {
  return (
    <Card>
      {section.fields
        .filter(({ sum }) => sum)
        .map((field) => (
          <AmountLine
            key={field.key}
            label={field.derive?.op === 'balance' ? field.label : `${field.label} 합계`}
            of={(form) => {
              const { text } = columnSum(form, repeat, field);
              return text ? text + unitOf(field) : '—';
            }}
          />
        ))}
    </Card>
  );
}
