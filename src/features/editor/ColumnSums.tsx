import { useShallow } from 'zustand/react/shallow';

import { Card } from '@/components/Card';
import { columnSum } from '@/lib/document/fillForm';
import { unitOf } from '@/lib/fields/fieldTypes';
import type { Repeat, Section } from '@/types/template';

import { AmountLine } from './AmountLine';
import { useEditorState } from './editorContext';

/** The sums that the printed table ends with. */
export function ColumnSums({ section, repeat }: { section: Section; repeat: Repeat }) {
  const columns = section.fields.filter(({ sum }) => sum);
  const sums = useEditorState(
    useShallow(({ form }) => columns.map((field) => columnSum(form, repeat, field).text)),
  );
  return (
    <Card>
      {columns.map((field, index) => (
        <AmountLine
          key={field.key}
          label={field.derive?.op === 'balance' ? field.label : `${field.label} 합계`}
          amount={sums[index] ? sums[index] + unitOf(field) : '—'}
        />
      ))}
    </Card>
  );
}
