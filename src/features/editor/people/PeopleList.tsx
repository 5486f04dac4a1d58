import { useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TypedField } from '@/components/fields/TypedField';
import { useFieldState } from '@/features/editor/fields/useFieldState';
import { useTablePastedInto } from '@/features/editor/paste/usePasteRows';
import { RowList } from '@/features/editor/rows/RowList';
import { useEditor, useEditorState } from '@/features/editor/state/editorContext';
import { useShowOnRequest } from '@/features/editor/state/useShowOnRequest';
import { problemAt } from '@/lib/checks/problems';
import { type FilledForm, placesIn } from '@/lib/document/fillForm';
import { placeOf } from '@/lib/document/places';
import { maxRowsOf, rowOfKey, rowsOf } from '@/lib/document/values';
import { errorOf } from '@/lib/fields/parsedValue';
import { plainField } from '@/lib/fields/plainField';
import { headcountOf } from '@/lib/people/headcount';
import { fitsInLine, lineOf, namesIn, rowsFromLine } from '@/lib/people/nameLine';
import type { Values } from '@/types/document';
import type { FieldDef, Repeat, Section } from '@/types/template';

type Props = { section: Section; repeat: Repeat; nameField: FieldDef };

const LINE_LIMIT = 2000;

/** The head count, and the posts that the line does not show. */
function describePeople(form: FilledForm, { section, repeat, nameField }: Props): string {
  const people = rowsOf(form.draft.values, repeat.key);
  const count = namesIn(lineOf(people, nameField.key)).reduce((sum, name) => sum + headcountOf(name), 0);
  if (count === 0) return '이름을 쉼표로 나눠 적습니다.';
  const posts = people
    .map((cells) => section.fields.map(({ key }) => cells[key]).filter(Boolean))
    .filter((words) => words.length > 1);
  return [`${count}명`, ...posts.map((words) => words.join(' '))].join(' · ');
}

function NameLine(props: Props) {
  const { section, repeat, nameField } = props;
  const { store, rows, focusOrder } = useEditor();
  // The line stands for the first name, which is where 수정하기 and the next key lead.
  const place = placeOf(section, nameField, 0);
  const { problem, requested } = useFieldState(place);
  const stored = useEditorState(({ form }) => lineOf(rowsOf(form.draft.values, repeat.key), nameField.key));
  const hint = useEditorState(({ form }) => describePeople(form, props));
  // While it has focus the line is echoed as typed, and a name that is deleted and typed again gets its post back.
  const [typing, setTyping] = useState<{ text: string; known: Values[] }>();
  const takeOver = useTablePastedInto({ section, field: nameField }, section.title);
  useShowOnRequest(place.key, requested, () => focusOrder.focus(place.key));

  const text = typing?.text ?? stored;
  const isOver = namesIn(text).length > maxRowsOf(repeat);

  function change(next: string) {
    const known = typing?.known ?? rowsOf(store.getState().form.draft.values, repeat.key);
    setTyping({ text: next, known });
    const people = rowsFromLine(next, known, nameField.key);
    rows.replaceAll(section, people.length > 0 ? people : [{}]);
  }

  return (
    <TypedField
      ref={(input) => focusOrder.register(place.key, input)}
      field={plainField({
        key: repeat.key,
        label: section.title,
        required: nameField.required,
        maxLength: LINE_LIMIT,
        placeholder: '홍길동, 성춘향, 이몽룡',
      })}
      value={text}
      hint={hint}
      problem={isOver ? errorOf(`${maxRowsOf(repeat)}명까지만 들어갑니다.`) : problem}
      takeOver={(before, after, keep) => after.includes('\t') && takeOver(before, after, keep)}
      onChange={change}
      onFocus={() => store.setState({ active: null })}
      onBlur={() => isOver || setTyping(undefined)}
      onNext={() => focusOrder.focusAfter(place.key)}
    />
  );
}

/** A table of people as one line of names, or as rows where the other columns are wanted. */
export function PeopleList(props: Props) {
  const { section, repeat, nameField } = props;
  const [asRows, setAsRows] = useState(false);
  const fits = useEditorState(({ form }) => fitsInLine(rowsOf(form.draft.values, repeat.key), nameField.key));
  const needsRows = useEditorState(
    ({ form, keyToShow }) =>
      rowOfKey(keyToShow ?? '')?.table === repeat.key &&
      placesIn(form, [section]).some(
        (place) =>
          place.key === keyToShow &&
          place.key !== placeOf(section, nameField, 0).key &&
          problemAt(form, place),
      ),
  );
  if ((needsRows || !fits) && !asRows) setAsRows(true);

  const others = section.fields.filter((field) => field !== nameField).map(({ label }) => label);
  return asRows ? (
    <>
      <RowList section={section} repeat={repeat} />
      {fits && (
        <Button kind="quiet" icon="chevron-up" label="이름만 한 줄로 보기" onPress={() => setAsRows(false)} />
      )}
    </>
  ) : (
    <Card>
      <NameLine {...props} />
      <Button
        kind="quiet"
        icon="chevron-down"
        label={`${others.join('·')} 입력`}
        onPress={() => setAsRows(true)}
      />
    </Card>
  );
}
