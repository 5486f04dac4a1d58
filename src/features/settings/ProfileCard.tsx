import { useRef } from 'react';
import { Keyboard, type TextInputInstance } from 'react-native';

import { Card } from '@/components/Card';
import { FieldGrid } from '@/components/fields/FieldGrid';
import { TypedField } from '@/components/fields/TypedField';
import { readField } from '@/lib/fields/fieldTypes';
import { useWorkspace } from '@/shell/workspaceContext';
import type { FieldDef } from '@/types/template';

type Props<Key extends string> = {
  fields: (FieldDef & { key: Key })[];
  profile: Partial<Record<NoInfer<Key>, string>>;
  onChange(change: Record<string, string>): void;
};

export function ProfileCard<Key extends string>({ fields, profile, onChange }: Props<Key>) {
  const { now } = useWorkspace();
  const inputs = useRef<(TextInputInstance | null)[]>([]);

  return (
    <Card>
      <FieldGrid>
        {fields.map((field, index) => {
          const value = profile[field.key as Key] ?? '';
          const { text, problem } = readField(field, value, now());
          const last = index === fields.length - 1;
          return (
            <TypedField
              key={field.key}
              ref={(input) => {
                inputs.current[index] = input;
              }}
              field={field}
              value={value}
              problem={problem}
              last={last}
              now={now}
              onChange={(typed) => onChange({ [field.key]: typed })}
              onBlur={() => text !== value && onChange({ [field.key]: text })}
              onNext={() => (last ? Keyboard.dismiss() : inputs.current[index + 1]?.focus())}
            />
          );
        })}
      </FieldGrid>
    </Card>
  );
}
