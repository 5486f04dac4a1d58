import { memo, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touch } from '@/components/Touch';
import { FieldGroup } from '@/features/editor/fields/FieldGroup';
import { Figure } from '@/features/editor/money/Figure';
import { useEditor } from '@/features/editor/state/editorContext';
import type { FilledForm } from '@/lib/document/fillForm';
import { summarizeRow } from '@/lib/document/rowSummary';
import { theme } from '@/theme/theme';
import type { Repeat, Section } from '@/types/template';

import { rowDisplayOf, type RowDisplay } from './rowDisplay';
import { RowNumber } from './RowNumber';
import { RowSummaryText } from './RowSummaryText';
import { RowTools } from './RowTools';
import { useScrollIntoView } from './useScrollIntoView';

type Props = {
  form: FilledForm;
  checked: boolean;
  section: Section;
  repeat: Repeat;
  row: number;
  last: boolean;
  open: boolean;
  /** The row takes the focus whenever this is a new object. */
  takesFocus?: object;
  /** It is being dragged, and its place is left blank. */
  carried: boolean;
  /** How far it gives way to a row that is being dragged. */
  shift: number;
  onRemove(row: number): void;
};

function OpenName({ name, section, row }: { name: string; section: Section; row: number }) {
  return (
    <>
      <View style={styles.name}>
        <AppText look="control">{name}</AppText>
        <Icon name="chevron-up" tone="softInk" size={14} />
      </View>
      <Figure of={(form) => summarizeRow(form, section, row).figure} look="detail" tone="brand" />
    </>
  );
}

/** One row of a table. Its heading is the same button open or closed, so that it keeps the focus. */
export const RowCard = memo(function RowCard(props: Props) {
  const { section, repeat, row, last, open, takesFocus, carried, shift, onRemove } = props;
  const { title, detail, figure, flag, wrong } = rowDisplayOf(props.form, section, row, props.checked);
  const { rows } = useEditor();
  const view = useRef<ViewInstance>(null);
  const heading = useRef<ViewInstance>(null);
  const reveal = useScrollIntoView(view);
  const name = `${repeat.rowName} ${row + 1}`;
  const summary = [title, detail, figure, flag].filter(Boolean).join(', ');

  // A table that starts with a row open does not pull the screen to itself.
  const onOpened = useEffectEvent(() => rows.isAsFound(section) || reveal());
  useEffect(() => {
    if (open) onOpened();
  }, [open]);
  useEffect(() => {
    if (takesFocus) heading.current?.focus();
  }, [takesFocus]);

  return (
    <View
      ref={view}
      collapsable={false}
      style={[
        !last && styles.ruled,
        open && styles.overHandles,
        carried && styles.blank,
        shift !== 0 && { transform: [{ translateY: shift }] },
      ]}
    >
      <View style={open && styles.heading}>
        <Touch
          ref={heading}
          aria-label={open ? `${name} 접기` : `${name}, ${summary || '비어 있음'}`}
          aria-expanded={open}
          style={open ? styles.opened : styles.closed}
          onPress={() => rows.toggle(section, row)}
        >
          {open ? (
            <OpenName name={name} section={section} row={row} />
          ) : (
            <>
              <RowNumber row={row + Math.sign(shift)} movable={row > 0 || !last} />
              <RowSummaryText {...{ title, detail, figure, flag, wrong }} blank={`${repeat.rowName} 입력`} />
            </>
          )}
        </Touch>
        {open && (
          <RowTools
            section={section}
            name={name}
            row={row}
            last={last}
            onMoved={reveal}
            onRemove={onRemove}
          />
        )}
      </View>
      {open && (
        <View style={styles.fields}>
          <FieldGroup section={section} row={row} />
        </View>
      )}
    </View>
  );
});

/** The dragged row, with the number that it would get. */
export function CarriedRow({ face, repeat, to }: { face: RowDisplay; repeat: Repeat; to: number }) {
  return (
    <View style={[styles.closed, styles.carried]}>
      <RowNumber row={to} movable />
      <RowSummaryText {...face} blank={`${repeat.rowName} 입력`} />
    </View>
  );
}

const styles = StyleSheet.create({
  ruled: { borderBottomWidth: 1, borderColor: theme.color.hairline },
  overHandles: { zIndex: 1 },
  blank: { opacity: 0 },
  closed: {
    minHeight: theme.size.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: theme.gap.tight,
    paddingRight: theme.gap.card,
  },
  carried: {
    borderRadius: theme.corner.field,
    backgroundColor: theme.color.card,
    boxShadow: theme.lift.floating,
  },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingRight: 2 },
  opened: { flexGrow: 1, maxWidth: '100%', paddingLeft: theme.gap.card },
  name: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  fields: { marginTop: -theme.gap.tight, paddingHorizontal: theme.gap.card, paddingBottom: theme.gap.tight },
});
