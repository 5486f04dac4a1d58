import { StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { Calendar } from '@/components/fields/Calendar';
import { TypedField } from '@/components/fields/TypedField';
import { IconButton } from '@/components/IconButton';
import { Wrap } from '@/components/Wrap';
import { useTablePastedInto } from '@/features/editor/paste/usePasteRows';
import { NameChips } from '@/features/editor/people/NameChips';
import { useEditor } from '@/features/editor/state/editorContext';
import { useShowOnRequest } from '@/features/editor/state/useShowOnRequest';
import { Suggestions } from '@/features/editor/suggestions/Suggestions';
import type { Place } from '@/lib/document/places';
import { countWithAndWithoutSpaces } from '@/lib/fields/characters';
import { dottedDate } from '@/lib/fields/dateText';
import { typeOf } from '@/lib/fields/fieldTypes';
import type { Answer } from '@/lib/fields/parsedValue';
import { groupDigits } from '@/lib/money/digits';
import { suggestionKindAt } from '@/lib/suggestions/suggestions';
import { ask } from '@/shell/sheet';
import { useWorkspace } from '@/shell/workspaceContext';
import { theme } from '@/theme/theme';

import { NowButton } from './NowButton';
import { PeriodChips } from './PeriodChips';
import type { FieldState } from './useFieldState';

type Props = FieldState & { place: Place; name: string };

function describeLength(text: string): string {
  const { withSpaces, withoutSpaces } = countWithAndWithoutSpaces(text);
  return `공백 포함 ${groupDigits(withSpaces)}자 · 공백 제외 ${groupDigits(withoutSpaces)}자`;
}

/** A typed field, with its calendar, stock wording or suggestions. */
export function TextField({ place, name, value, problem, required, requested, active }: Props) {
  const { template, store, focusOrder, setValue, setValues, setValuesWithUndo, formatField } = useEditor();
  const { now } = useWorkspace();
  const { key, field } = place;
  const set = (text: string) => setValue(key, text);
  const takeOver = useTablePastedInto(place, name);
  useShowOnRequest(key, requested, () => focusOrder.focus(key));

  async function pickDay() {
    const chosen = store.getState().form.read(key).day;
    const day = await ask<Date>(field.label, (answer) => (
      <Calendar chosen={chosen} today={now()} onChoose={answer} />
    ));
    if (day) set(dottedDate(day));
  }

  function takeAnswer({ text, alsoSets, undoNotice }: Answer) {
    if (!alsoSets) return set(text);
    const values = { ...alsoSets, [key]: text };
    return undoNotice ? setValuesWithUndo(values, undoNotice) : setValues(values);
  }

  const period = template.renewal?.period;
  const kind = suggestionKindAt(template, place);
  // Stock wording replaces the text, so it is offered only while none of that is the user's own.
  const stock = field.options && ['', field.initial, ...field.options].includes(value) ? field.options : [];

  return (
    <>
      <TypedField
        ref={(input) => focusOrder.register(key, input)}
        field={field}
        name={name}
        value={value}
        problem={problem}
        required={required}
        hint={field.counter && describeLength(value)}
        proposed={typeOf(field).selectsInitial && value === field.initial}
        now={now}
        onChange={set}
        takeOver={takeOver}
        onAnswer={takeAnswer}
        onFocus={() => store.setState({ active: key })}
        onBlur={() => formatField(key)}
        onNext={() => focusOrder.onNextKey(key)}
      >
        {value === '' && <NowButton field={field} name={name} onChoose={set} />}
        {typeOf(field).hasCalendar && (
          <IconButton
            icon="calendar-outline"
            tone="softInk"
            label={`${name} 달력`}
            style={styles.calendar}
            onPress={pickDay}
          />
        )}
      </TypedField>
      {period?.to === key && <PeriodChips from={period.from} to={key} />}
      {active && kind && <Suggestions place={place} kind={kind} text={value} />}
      {field.pickFrom && <NameChips from={field.pickFrom} name={name} value={value} onChange={set} />}
      {stock.length > 0 && (
        <Wrap role="group" aria-label={`${name} 자주 쓰는 문구`} style={styles.stock}>
          {stock.map(
            (wording) =>
              wording !== value && <Chip key={wording} label={wording} onPress={() => set(wording)} />,
          )}
        </Wrap>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { marginRight: -theme.gap.snug },
  stock: { width: '100%', paddingVertical: theme.gap.tight },
});
