import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { FieldGrid } from '@/components/fields/FieldGrid';
import { useEditor, useEditorState } from '@/features/editor/state/editorContext';
import { useCollapsible } from '@/features/editor/state/useCollapsible';
import { problemAt } from '@/lib/checks/problems';
import { type FilledForm, isHidden } from '@/lib/document/fillForm';
import { type Place, placeOf } from '@/lib/document/places';
import { ITEMS, typedAt } from '@/lib/document/values';
import type { FieldDef, Section } from '@/types/template';

import { EditorField } from './EditorField';

// About what one line of the button holds.
const NAMES_LENGTH = 16;

/** An item's amount heads its row, and a looked-up heading is only for the paper. */
const hasControl = (section: Section, field: FieldDef) =>
  field.derive?.op !== 'lookup' && !(field.derive && section.repeat?.key === ITEMS);

const controlsFor = (places: Place[]) => places.map((place) => <EditorField key={place.key} place={place} />);

/** More than the app put there itself. */
function holdsOwnText({ draft }: FilledForm, { key, field }: Place): boolean {
  const typed = typedAt(draft.values, key);
  const proposed =
    field.prefillFrom || field.meaning === 'documentNumber' || String(field.initial).startsWith('@');
  return !proposed && typed !== '' && typed !== String(field.initial);
}

function FoldedFields({ places }: { places: Place[] }) {
  const { store } = useEditor();
  const hasNews = useEditorState(({ form, duplicateNumber }) =>
    places.some(
      (place) => holdsOwnText(form, place) || problemAt(form, place, duplicateNumber)?.severity === 'caution',
    ),
  );
  const isEmpty = useEditorState(({ form }) => places.every(({ field }) => isHidden(form, field)));
  const [open, setOpen] = useCollapsible(
    () => hasNews,
    (key) => places.some((place) => place.key === key),
  );
  // What a suggestion or a moved row brings in is shown, never filled in unseen, and so is a caution.
  if (hasNews && !open) setOpen(true);
  if (open) return controlsFor(places);
  if (isEmpty) return null;

  const labels = places
    .filter(({ field }) => !field.derive && !field.showWhen)
    .map(({ field }) => field.label);
  const fitting = labels.filter(
    (_, at) => at === 0 || labels.slice(0, at + 1).join(', ').length <= NAMES_LENGTH,
  );
  const named = fitting.join(', ') + (fitting.length < labels.length ? ' 등' : '');
  return (
    <Button
      kind="quiet"
      icon="chevron-down"
      label={`더 보기 · ${named}`}
      aria-expanded={false}
      style={styles.more}
      onPress={() => {
        store.setState({ active: null });
        setOpen(true);
      }}
    />
  );
}

/** The fields of a section or of one of its rows, with the rarely used ones folded away. */
export function FieldGroup({ section, row }: { section: Section; row?: number }) {
  const places = section.fields
    .filter((field) => hasControl(section, field))
    .map((field) => placeOf(section, field, row));
  const folded = places.filter(({ field }) => field.folded);
  return (
    <FieldGrid>
      {controlsFor(places.filter(({ field }) => !field.folded))}
      {folded.length > 0 && <FoldedFields places={folded} />}
    </FieldGrid>
  );
}

const styles = StyleSheet.create({ more: { width: '100%', marginTop: -2, marginBottom: -12 } });
