import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { AnnouncedText } from '@/components/AnnouncedText';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Input } from '@/components/Input';
import { type AskingPaper, useKnownItems } from '@/features/editor/suggestions/useKnownItems';
import { holdsPicture } from '@/lib/fields/fieldTypes';
import { describePaste, exampleFor } from '@/lib/paste/describePaste';
import { openingValuesOf } from '@/lib/paste/ledgerLines';
import type { PasteTarget, Reassigned } from '@/lib/paste/pasteTypes';
import { leftoverOf, readPaste } from '@/lib/paste/readPaste';
import { useFocusInSheet } from '@/shell/useFocusInSheet';
import { theme } from '@/theme/theme';
import type { Values } from '@/types/document';

import { ColumnChoices } from './ColumnChoices';
import { PastedRows } from './PastedRows';

export type PasteRequest = PasteTarget & {
  /** Where the rows are a paper's line items, which known items can complete. */
  itemsOf?: AskingPaper;
  /** What the box starts with. */
  text?: string;
  /** The paste that led here was cut short by the system. */
  tooLong?: boolean;
  /** Each row's cells by field key, how many lines were left in the box, and values for outside the table. */
  onAdd(rows: Values[], left: number, alsoSets: Values): void;
  /** Whatever is in the box, to start with next time. */
  onText?(text: string): void;
  /** Offered where the text was pasted into a single field, and may have been meant for it. */
  onKeepInField?(): void;
};

// Thousands of rows. The system drops the rest of a longer paste, so none of it can be trusted to be whole.
const LONGEST_TEXT = 100_000;
const LEAST_PASTE = 10;
const MOST_KNOWN_ITEMS = 1000;

export function PasteForm({ request, onDone }: { request: PasteRequest; onDone(): void }) {
  const { fields, today, vatMode, ledger, onKeepInField } = request;
  const startsCut = request.tooLong || (request.text ?? '').length >= LONGEST_TEXT;
  const [text, setText] = useState(startsCut ? '' : (request.text ?? ''));
  const [tooLong, setTooLong] = useState(startsCut);
  const [room, setRoom] = useState(request.room);
  const [reassigned, setReassigned] = useState<Reassigned>({});
  const input = useFocusInSheet();
  const known = useKnownItems(request.itemsOf, '', MOST_KNOWN_ITEMS);
  const paste = readPaste(text, { fields, room, today, vatMode, ledger, known }, reassigned);
  const { rows, refused, overflow, columns, cautions } = paste;

  function show(next: string) {
    setText(next);
    request.onText?.(next);
  }

  function change(next: string) {
    const isCut = next.length >= LONGEST_TEXT - 1;
    setTooLong(isCut);
    if (isCut) return;
    show(next);
    if (Math.abs(next.length - text.length) < LEAST_PASTE) return;
    setReassigned({});
    // The rows are read before they are added, and the keyboard would cover them.
    if (next.length > text.length && Platform.OS !== 'web') Keyboard.dismiss();
  }

  function add() {
    request.onAdd(
      rows.map(({ cells }) => cells),
      refused.length + overflow.length,
      openingValuesOf(paste, ledger),
    );
    if (overflow.length === 0) {
      request.onText?.(leftoverOf(paste));
      return onDone();
    }
    show(leftoverOf(paste));
    setRoom(room - rows.length);
  }

  const full = room === rows.length ? '표가 가득 차서' : '읽지 못한 줄이 많아';
  const warnings =
    overflow.length > 0
      ? [...cautions, `${full} ${overflow.length}줄은 넣지 않고 위 칸에 남겨 둡니다.`]
      : cautions;

  return (
    <>
      <View style={styles.box}>
        <Input
          ref={request.text ? undefined : input}
          aria-label="붙여넣을 내용"
          placeholder={exampleFor(fields)}
          multiline
          scrollEnabled
          selectTextOnFocus={text === request.text}
          maxLength={LONGEST_TEXT}
          value={text}
          style={styles.input}
          onChangeText={change}
        />
      </View>
      {tooLong && (
        <AnnouncedText
          look="detail"
          tone="error"
          text="내용이 너무 깁니다. 넣을 줄만 복사해 붙여넣어 주십시오."
        />
      )}
      {text.trim() === '' ? (
        <AppText look="note" tone="softInk">
          엑셀, 한셀, 구글 시트에서 복사한 칸이나 메시지의 줄을 붙여넣습니다. 머리글은 없어도 됩니다.
        </AppText>
      ) : (
        <>
          {columns.length > 0 && fields.length > 1 && (
            <ColumnChoices
              columns={columns}
              fields={fields.filter(
                (field) => !holdsPicture(field) && (!field.derive || field.derive.op === 'product'),
              )}
              onChoose={(at, field) => {
                const others = Object.entries(reassigned).filter(([, taken]) => !field || taken !== field);
                setReassigned({ ...Object.fromEntries(others), [at]: field });
              }}
            />
          )}
          {warnings.map((warning) => (
            <AnnouncedText key={warning} look="detail" tone="caution" text={warning} />
          ))}
          <PastedRows paste={paste} fields={fields} />
          <AnnouncedText
            look="detail"
            tone={refused.length > 0 ? 'error' : 'softInk'}
            text={describePaste(paste)}
          />
        </>
      )}
      <Button kind="solid" label={`${rows.length}줄 넣기`} disabled={rows.length === 0} onPress={add} />
      {onKeepInField && (text === request.text || tooLong) && (
        <Button
          kind="plain"
          label="한 칸에 그대로 넣기"
          onPress={() => {
            onKeepInField();
            onDone();
          }}
        />
      )}
    </>
  );
}

const BOX_HEIGHT = 96;

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    paddingHorizontal: theme.gap.card,
    borderRadius: theme.corner.field,
    backgroundColor: theme.color.page,
  },
  input: { height: BOX_HEIGHT },
});
