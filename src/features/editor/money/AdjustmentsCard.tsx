import { Caption } from '@/components/Caption';
import { Card } from '@/components/Card';
import { FieldGrid } from '@/components/fields/FieldGrid';
import { MenuRow } from '@/components/MenuRow';
import { EditorField } from '@/features/editor/fields/EditorField';
import { useEditorState } from '@/features/editor/state/editorContext';
import { useCollapsible } from '@/features/editor/state/useCollapsible';
import { placeOf } from '@/lib/document/places';
import type { Section } from '@/types/template';

const TITLE = '금액 조정';

/** The discount, 절사 and 원천징수 in one card, which is one closed line until it is used. */
export function AdjustmentsCard({ sections }: { sections: Section[] }) {
  const places = sections.flatMap((section) => section.fields.map((field) => placeOf(section, field)));
  // What came along from another paper is never left folded away.
  const inUse = useEditorState(({ form }) => places.some(({ key }) => form.read(key).text !== ''));
  const [open, setOpen] = useCollapsible(
    () => inUse,
    (key) => places.some((place) => place.key === key),
  );

  if (!open) {
    const withholds = places.some(({ field }) => field.meaning === 'withholds');
    return (
      <Card>
        <MenuRow
          icon="chevron-down"
          label={TITLE}
          aria-expanded={false}
          detail={withholds ? '할인, 절사, 원천징수' : '할인, 절사'}
          onPress={() => setOpen(true)}
        />
      </Card>
    );
  }
  return (
    <>
      <Caption>{TITLE}</Caption>
      <Card>
        <FieldGrid>
          {places.map((place) => (
            <EditorField key={place.key} place={place} />
          ))}
        </FieldGrid>
      </Card>
    </>
  );
}
