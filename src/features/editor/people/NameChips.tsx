import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Chip } from '@/components/Chip';
import { Wrap } from '@/components/Wrap';
import { useEditorState } from '@/features/editor/state/editorContext';
import { namesIn, toggleName } from '@/lib/people/nameLine';
import { theme } from '@/theme/theme';

type Props = {
  /** The column of names. */ from: string;
  name: string;
  value: string;
  onChange(text: string): void;
};

/** The people of another table, to pick one or several from. */
export function NameChips({ from, name, value, onChange }: Props) {
  const people = useEditorState(
    useShallow(({ form }) => [...new Set(form.lookUp(from).flatMap(({ text }) => namesIn(text)))]),
  );
  if (people.length === 0) return null;
  const picked = namesIn(value);
  return (
    <Wrap role="group" aria-label={`${name} 고르기`} style={styles.people}>
      {people.map((person) => (
        <Chip
          key={person}
          label={person}
          role="checkbox"
          aria-checked={picked.includes(person)}
          selected={picked.includes(person)}
          onPress={() => onChange(toggleName(value, person))}
        />
      ))}
    </Wrap>
  );
}

const styles = StyleSheet.create({ people: { width: '100%', paddingVertical: theme.gap.tight } });
