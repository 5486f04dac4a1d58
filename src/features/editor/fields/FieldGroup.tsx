import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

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

const followsOthers = ({ derive, showWhen }: FieldDef) => Boolean(derive || showWhen);

/** More than the app put there itself. */
function holdsOwnText({ draft }: FilledForm, { key, field }: Place): boolean {
  const typed = typedAt(draft.values, key);
  const proposed =
    field.prefillFrom || field.meaning === 'documentNumber' || String(field.initial).startsWith('@');
  return !proposed && typed !== '' && typed !== String(field.initial);
}

function FoldedFields({ places }: { places: Place[] }) {
  const { store } = useEditor();
  // What a suggestion or a moved row brings in is shown, never filled in unseen, and so is a caution.
  const inUse = useEditorState(
    useShallow(({ form, duplicateNumber }) =>
      places
        .filter(
          (place) =>
            holdsOwnText(form, place) || problemAt(form, place, duplicateNumber)?.severity === 'caution',
        )
        .map(({ field }) => field),
    ),
  );
  // A field stays in sight while it is emptied.
  const [shown, setShown] = useState(inUse);
  const newlyUsed = inUse.filter((field) => !shown.includes(field));
  if (newlyUsed.length > 0) setShown([...shown, ...newlyUsed]);
  const [open, setOpen] = useCollapsible(
    () => false,
    (key) => places.some((place) => place.key === key),
  );

  // What is worked out from other fields, or switched on by them, comes out with the first.
  const isFolded = (field: FieldDef) =>
    !open && (followsOthers(field) ? shown.length === 0 : !shown.includes(field));
  const folded = places.map(({ field }) => field).filter(isFolded);
  const hasMore = useEditorState(({ form }) => folded.some((field) => !isHidden(form, field)));

  function unfold() {
    store.setState({ active: null });
    setOpen(true);
  }

  return (
    <>
      {controlsFor(places.filter(({ field }) => !isFolded(field)))}
      {hasMore && <MoreButton fields={folded} onPress={unfold} />}
    </>
  );
}

function MoreButton({ fields, onPress }: { fields: FieldDef[]; onPress(): void }) {
  const labels = fields.filter((field) => !followsOthers(field)).map(({ label }) => label);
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
      onPress={onPress}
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
