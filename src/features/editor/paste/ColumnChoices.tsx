import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Touch } from '@/components/Touch';
import { Wrap } from '@/components/Wrap';
import { truncate } from '@/lib/fields/characters';
import type { PastedColumn } from '@/lib/paste/pasteTypes';
import { theme } from '@/theme/theme';
import type { FieldDef } from '@/types/template';

type Props = {
  columns: PastedColumn[];
  fields: FieldDef[];
  onChoose(at: number, field: FieldDef | null): void;
};

const LEFT_OUT = '넣지 않음';
const SAMPLE_CHARACTERS = 8;

const sampleOf = ({ heading, sample }: PastedColumn) =>
  truncate((heading || sample).replace(/\s+/g, ' '), SAMPLE_CHARACTERS);

/** Each pasted column with the field that it goes to. A tap offers the others. */
export function ColumnChoices({ columns, fields, onChoose }: Props) {
  const [openAt, setOpenAt] = useState<number>();
  const open = columns.find(({ at }) => at === openAt);
  return (
    <>
      <Wrap role="group" aria-label="열마다 넣을 칸">
        {columns.map((column) => (
          <Touch
            key={column.at}
            aria-label={`${column.at + 1}열 ${sampleOf(column)}: ${column.field?.label ?? LEFT_OUT}`}
            aria-expanded={column === open}
            style={[styles.column, column.field && styles.used, column === open && styles.open]}
            onPress={() => setOpenAt(column === open ? undefined : column.at)}
          >
            <AppText look="note" tone="softInk">
              {sampleOf(column)}
            </AppText>
            <View style={styles.field}>
              <AppText look="control" tone={column.field ? 'brand' : 'softInk'}>
                {column.field?.label ?? LEFT_OUT}
              </AppText>
              <Icon name="chevron-down" tone="softInk" size={14} />
            </View>
          </Touch>
        ))}
      </Wrap>
      {open && (
        <Wrap role="group" aria-label={`${open.at + 1}열을 넣을 칸`}>
          <AppText
            look="caption"
            tone="softInk"
            style={styles.question}
          >{`‘${sampleOf(open)}’ 열을 넣을 칸`}</AppText>
          {[...fields, null].map((field) => (
            <Chip
              key={field?.key ?? ''}
              label={field?.label ?? LEFT_OUT}
              selected={field === (open.field ?? null)}
              aria-pressed={field === (open.field ?? null)}
              repeatable={false}
              onPress={() => {
                onChoose(open.at, field);
                setOpenAt(undefined);
              }}
            />
          ))}
        </Wrap>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    maxWidth: '100%',
    paddingHorizontal: theme.gap.snug,
    paddingVertical: 4,
    borderRadius: theme.corner.notice,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: theme.color.chip,
  },
  question: { width: '100%', marginTop: theme.gap.tight },
  used: { backgroundColor: theme.color.brandTint },
  open: { borderColor: theme.color.brand },
  field: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
