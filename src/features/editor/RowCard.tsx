import { memo, useRef } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';

import { Copy } from '@/components/Copy';
import { Icon } from '@/components/Icon';
import { Touch } from '@/components/Touch';
import { theme } from '@/theme/theme';
import type { Repeat, Section } from '@/types/template';

import { useEditor } from './editorContext';
import { OpenRow } from './OpenRow';
import { RowNumber } from './RowNumber';
import { RowTools } from './RowTools';
import { RowWords } from './RowWords';
import { useRowFace } from './useRowFace';

type Props = {
  section: Section;
  repeat: Repeat;
  row: number;
  last: boolean;
  open: boolean;
  onRemove(row: number): void;
};

/** One row of a table. Its heading is the same button open or closed, so that it keeps the focus. */
export const RowCard = memo(function RowCard({ section, repeat, row, last, open, onRemove }: Props) {
  const { rows } = useEditor();
  const view = useRef<ViewInstance>(null);
  const face = useRowFace(section, row);
  const name = `${repeat.rowName} ${row + 1}`;
  const summary = [face.title, face.detail, face.figure, face.flag].filter(Boolean).join(', ');
  return (
    <View ref={view} collapsable={false} style={!last && styles.ruled}>
      <View style={open && styles.heading}>
        <Touch
          aria-label={open ? `${name} 접기` : `${name}, ${summary || '비어 있음'}`}
          aria-expanded={open}
          style={open ? styles.opened : styles.closed}
          onPress={() => rows.toggle(section, row)}
        >
          {open ? (
            <>
              <View style={styles.name}>
                <Copy look="control">{name}</Copy>
                <Icon name="chevron-up" tone="softInk" size={14} />
              </View>
              {face.figure !== '' && (
                <Copy look="control" tone="brand">
                  {face.figure}
                </Copy>
              )}
            </>
          ) : (
            <>
              <RowNumber row={row} />
              <RowWords {...face} blank={`${repeat.rowName} 입력`} />
            </>
          )}
        </Touch>
        {open && <RowTools section={section} name={name} row={row} last={last} onRemove={onRemove} />}
      </View>
      {open && <OpenRow section={section} row={row} card={view} />}
    </View>
  );
});

const styles = StyleSheet.create({
  ruled: { borderBottomWidth: 1, borderColor: theme.color.hairline },
  closed: {
    minHeight: theme.size.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: theme.gap.tight,
    paddingRight: theme.gap.card,
  },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingTop: 2, paddingRight: 2 },
  opened: { flexGrow: 1, maxWidth: '100%', paddingLeft: theme.gap.card },
  name: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
