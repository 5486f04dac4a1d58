import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ShortList } from '@/components/ShortList';
import { takeCharacters } from '@/lib/fields/characters';
import { cleanLine } from '@/lib/fields/readText';
import { formatWon } from '@/lib/money/digits';
import type { Paste } from '@/lib/paste/pasteTypes';
import type { Row } from '@/lib/paste/readRow';
import type { SourceLine } from '@/lib/paste/splitLines';
import { mainFieldOf } from '@/lib/paste/tableFields';
import { theme } from '@/theme/theme';
import type { FieldDef } from '@/types/template';

const QUOTED_CHARACTERS = 60;
const SKIPPED_QUOTED = 5;

const quote = ({ source }: SourceLine) => takeCharacters(cleanLine(source), QUOTED_CHARACTERS);

function ReadRow({ row: { cells, notes, amount }, fields }: { row: Row; fields: FieldDef[] }) {
  const main = mainFieldOf(fields);
  // With their labels, so that a figure in the wrong field is seen.
  const details = fields
    .filter((field) => field !== main && cells[field.key])
    .map(({ key, label }) => (cells[key] === true ? label : `${label}\u00a0${cells[key]}`));
  return (
    <View style={styles.row}>
      <View style={styles.head}>
        <AppText look="control">{String(cells[main?.key ?? ''] ?? '')}</AppText>
        {amount !== undefined && <AppText look="control">{formatWon(amount)}</AppText>}
      </View>
      {details.length > 0 && (
        <AppText look="note" tone="softInk">
          {details.join(' · ')}
        </AppText>
      )}
      {notes.length > 0 && (
        <AppText look="detail" tone="caution">
          {notes.join(' ')}
        </AppText>
      )}
    </View>
  );
}

/** The lines that will not be added, and then the rows as they were read. */
export function PastedRows({
  paste: { rows, refused, skipped },
  fields,
}: {
  paste: Paste;
  fields: FieldDef[];
}) {
  return (
    <ShortList label="읽은 내용" share={0.34}>
      {refused.map(({ line, problem }) => (
        <View key={line.number} style={[styles.row, styles.refused]}>
          <AppText look="control">{`${line.number}번째 줄: ${quote(line)}`}</AppText>
          <AppText look="detail" tone="error">
            {problem}
          </AppText>
        </View>
      ))}
      {rows.map((row) => (
        <ReadRow key={row.line.number} row={row} fields={fields} />
      ))}
      {skipped.length > 0 && (
        <AppText look="note" tone="softInk" style={styles.row}>
          {`제목이나 합계로 보고 뺀 ${skipped.length}줄: ${skipped.slice(0, SKIPPED_QUOTED).map(quote).join(' / ')}`}
        </AppText>
      )}
    </ShortList>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: theme.gap.tight },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: theme.gap.snug,
  },
  refused: {
    marginTop: theme.gap.tight,
    paddingHorizontal: theme.gap.snug,
    borderRadius: theme.corner.notice,
    backgroundColor: theme.color.errorTint,
  },
});
