import { AppText } from '@/components/AppText';
import { CheckField } from '@/components/fields/CheckField';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { FieldFrame, type FrameProps } from '@/components/fields/FieldFrame';
import { useSharesLine } from '@/components/fields/fieldWidth';
import { useEditor } from '@/features/editor/state/editorContext';
import { nameOf, type Place } from '@/lib/document/places';
import { typeOf, unitOf } from '@/lib/fields/fieldTypes';
import { setWithholding } from '@/lib/pricing/setWithholding';
import { PictureField } from '@/sharedFeatures/pictures/PictureField';

import { ScrollTarget } from './ScrollTarget';
import { TextField } from './TextField';
import { useFieldState } from './useFieldState';

type DerivedProps = { place: Place; value: string; frame: FrameProps };

function DerivedField({ place: { key, field }, value, frame }: DerivedProps) {
  return (
    <ScrollTarget id={key} half={useSharesLine(field, value)}>
      <FieldFrame {...frame}>
        <AppText look={value ? 'title' : 'note'} tone={value ? 'brand' : 'hint'}>
          {value ? value + unitOf(field) : '자동 계산'}
        </AppText>
      </FieldFrame>
    </ScrollTarget>
  );
}

/** The control that a field's type calls for. */
export function EditorField({ place }: { place: Place }) {
  const { documentId, template, store, edit, setValue } = useEditor();
  const state = useFieldState(place);
  const { key, field } = place;
  const { value, problem, hidden } = state;
  const { control } = typeOf(field);
  if (hidden) return null;

  const name = nameOf(template, place);
  const frame = { label: field.label, required: field.required, hint: field.hint, problem };

  if (field.derive) return <DerivedField place={place} value={value} frame={frame} />;
  if (control === 'input') return <TextField place={place} name={name} {...state} />;

  const set = (next: string | boolean | null) => setValue(key, next);
  const tick = (on: boolean) =>
    field.meaning === 'withholds' ? edit(setWithholding(store.getState().form, on)) : set(on);
  return (
    <ScrollTarget id={key} half={control === 'checkbox' && field.half}>
      {control === 'checkbox' && <CheckField {...frame} name={name} checked={value !== ''} onChange={tick} />}
      {control === 'image' && (
        <PictureField
          {...frame}
          name={name}
          kind={field.picture ?? 'photo'}
          value={value}
          target={{ documentId, key }}
          onClear={() => set(null)}
        />
      )}
      {control === 'choice' && (
        <ChoiceField
          {...frame}
          name={name}
          options={field.options ?? []}
          value={value}
          // A choice with no default can be taken back, and left for the pen.
          onChoose={(option) => set(option === value && field.initial === undefined ? '' : option)}
        />
      )}
    </ScrollTarget>
  );
}
