import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Caption } from '@/components/Caption';
import { Card } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { useCollapsible } from '@/features/editor/state/useCollapsible';
import { problemAt } from '@/lib/checks/problems';
import { type FilledForm, isHidden, placesIn } from '@/lib/document/fillForm';
import { locate } from '@/lib/document/places';
import { ITEMS } from '@/lib/document/values';
import { truncate } from '@/lib/fields/characters';
import { hasReadableValue, unitOf } from '@/lib/fields/fieldTypes';
import { cleanLine } from '@/lib/fields/readText';
import { isSettlement } from '@/lib/reuse/carryOver';
import type { Section } from '@/types/template';

import { FieldGroup } from './fields/FieldGroup';
import { PeopleList } from './people/PeopleList';
import { RowList } from './rows/RowList';
import { useEditor, useEditorState } from './state/editorContext';

const SUMMARY_VALUES = 3;
const SUMMARY_CHARACTERS = 30;

function startsOpen(form: FilledForm, section: Section): boolean {
  // A payment that came along from another paper changes what is asked for, so it is not left folded away.
  if (section.fields.some((field) => isSettlement(field.meaning) && form.read(field.key).text)) return true;
  if (section.collapsed !== 'whenComplete') return section.collapsed === undefined;
  return placesIn(form, [section]).some((place) => problemAt(form, place));
}

function summaryOf(form: FilledForm, section: Section): string {
  const texts = placesIn(form, [section])
    .filter(({ key, field }) => !field.derive && form.read(key).text && hasReadableValue(field))
    .slice(0, SUMMARY_VALUES)
    .map(({ key, field }) => {
      const whole = cleanLine(form.read(key).text);
      const shown = truncate(whole, SUMMARY_CHARACTERS);
      return shown === whole ? whole + unitOf(field) : shown;
    });
  return texts.join(' · ') || '필요할 때 입력합니다';
}

/** The customer's field and 품목 1 say what their cards are, and the first item needs the room above the keyboard. */
const namesItself = ({ title, repeat, fields }: Section) =>
  repeat
    ? repeat.key === ITEMS && repeat.rowName === title
    : fields[0]?.meaning === 'partner.name' && fields.some(({ meaning }) => meaning === 'documentDate');

function ClosedSection({ section, onOpen }: { section: Section; onOpen(): void }) {
  const summary = useEditorState(({ form }) => summaryOf(form, section));
  return (
    <Card>
      <MenuRow
        icon="chevron-down"
        label={section.title}
        aria-label={`${section.title} 펼치기`}
        aria-expanded={false}
        detail={summary}
        onPress={onOpen}
      />
    </Card>
  );
}

function SectionFields({ section }: { section: Section }) {
  const { repeat, fields } = section;
  if (!repeat) {
    return (
      <Card>
        <FieldGroup section={section} />
      </Card>
    );
  }
  const nameField = fields.find(({ key }) => key === repeat.inOneLine);
  if (nameField) return <PeopleList section={section} repeat={repeat} nameField={nameField} />;
  return <RowList section={section} repeat={repeat} />;
}

export function SectionCard({ section }: { section: Section }) {
  const { template, store } = useEditor();
  const [open, setOpen] = useCollapsible(
    () => startsOpen(store.getState().form, section),
    (key) => locate(template, key)?.section === section,
  );
  const isEmpty = useEditorState(({ form }) =>
    section.fields.every((field) => field.derive?.op === 'lookup' || isHidden(form, field)),
  );
  if (isEmpty) return null;
  if (!open) return <ClosedSection section={section} onOpen={() => setOpen(true)} />;

  return (
    <>
      <Caption place={namesItself(section) ? 'unseen' : 'column'}>{section.title}</Caption>
      {section.hint && (
        <AppText look="note" tone="softInk" style={styles.hint}>
          {section.hint}
        </AppText>
      )}
      <SectionFields section={section} />
    </>
  );
}

const styles = StyleSheet.create({ hint: { marginHorizontal: 4, marginBottom: -4, marginTop: -4 } });
