import { Copy } from '@/components/Copy';
import { CheckField } from '@/components/fields/CheckField';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { useLargeText } from '@/components/useLayout';
import { nameOf, type Place } from '@/lib/document/places';
import { fieldTypes, unitOf } from '@/lib/fields/fieldTypes';
import { PictureField } from '@/shell/PictureField';

import { useEditor } from './editorContext';
import { Target } from './Target';
import { TextField } from './TextField';
import { useFieldState } from './useFieldState';

/** The control that a field's type calls for. */
export function EditorField({ place }: { place: Place }) {
  const { template, setValue } = useEditor();
  const state = useFieldState(place);
  const largeText = useLargeText();
  const { key, field } = place;
  const { value, problem, hidden } = state;
  const { control } = fieldTypes[field.type];
  const half = field.half && !field.options && !largeText;
  if (hidden) return null;

  const name = nameOf(template, place);
  const frame = { label: field.label, required: field.required, hint: field.hint, problem };

  if (field.derive) {
    return (
      <Target id={key} half={half}>
        <FieldFrame {...frame}>
          <Copy look="title" tone={value ? 'brand' : 'hint'}>
            {value ? value + unitOf(field) : '자동 계산'}
          </Copy>
        </FieldFrame>
      </Target>
    );
  }
  if (control === 'input' || control === 'calendar')
    return <TextField place={place} name={name} half={half} {...state} />;

  const set = (next: string | boolean | null) => setValue(key, next);
  return (
    <Target id={key}>
      {control === 'checkbox' && <CheckField {...frame} name={name} checked={value !== ''} onChange={set} />}
      {control === 'image' && (
        <PictureField {...frame} name={name} kind={field.picture ?? 'photo'} value={value} onChange={set} />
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
    </Target>
  );
}
