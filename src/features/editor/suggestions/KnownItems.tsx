import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnnouncedText } from '@/components/AnnouncedText';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SearchBox } from '@/components/SearchBox';
import { ShortList } from '@/components/ShortList';
import { readField } from '@/lib/fields/fieldTypes';
import { keyOfItem, type PickedItem, stepQuantity } from '@/lib/suggestions/knownItems';
import type { ItemSuggestion } from '@/lib/suggestions/suggestions';
import { useWorkspace } from '@/shell/workspaceContext';
import { theme } from '@/theme/theme';
import type { FieldDef, VatMode } from '@/types/template';

import { describeSuggestion } from './describeSuggestion';
import { KnownItemRow } from './KnownItemRow';
import { type AskingPaper, useKnownItems } from './useKnownItems';

type Props = {
  paper: AskingPaper;
  vatMode: VatMode;
  quantityField: FieldDef;
  room: number;
  onAdd(picked: PickedItem[]): void;
};

const LISTED = 100;

/** A searchable list to pick several items from, each with its quantity. */
export function KnownItems({ paper, vatMode, quantityField, room, onAdd }: Props) {
  const today = useWorkspace().now();
  const [search, setSearch] = useState('');
  const [picked, setPicked] = useState<ReadonlyMap<string, PickedItem>>(new Map());
  const found = useKnownItems(paper, search, LISTED);

  function set(item: ItemSuggestion, quantity?: string) {
    const next = new Map(picked);
    if (quantity === undefined) next.delete(keyOfItem(item));
    else next.set(keyOfItem(item), { item, quantity });
    setPicked(next);
  }

  const read = (quantity: string) => readField(quantityField, quantity, today);
  const problemOf = (quantity: string) =>
    read(quantity).text ? read(quantity).problem?.message : '수량을 입력해 주십시오.';
  const chosen = [...picked.values()];
  // What was picked under another search stays in the list, so that nothing is added unseen.
  const foundKeys = new Set(found?.map(keyOfItem));
  const items = [
    ...(found ?? []),
    ...chosen.map(({ item }) => item).filter((item) => !foundKeys.has(keyOfItem(item))),
  ];
  const isReady =
    chosen.length > 0 && chosen.length <= room && !chosen.some(({ quantity }) => problemOf(quantity));

  return (
    <>
      <View style={styles.search}>
        <SearchBox label="품목 검색" placeholder="품명이나 초성" value={search} onChange={setSearch} />
      </View>
      {found?.length === 0 && (
        <AppText tone="softInk">맞는 품목이 없습니다. 다른 말로 찾아 보십시오.</AppText>
      )}
      <ShortList label="전에 쓴 품목" share={0.5}>
        {items.map((item) => {
          const quantity = picked.get(keyOfItem(item))?.quantity;
          return (
            <KnownItemRow
              key={keyOfItem(item)}
              name={item.name}
              fullName={`${item.name} ${item.details.spec}`.trim()}
              detail={describeSuggestion(item, vatMode)}
              quantity={quantity}
              problem={quantity === undefined ? undefined : problemOf(quantity)}
              onChange={(next) => set(item, next)}
              onStep={(by) => set(item, stepQuantity(quantityField, quantity ?? '', by, today))}
            />
          );
        })}
        {found?.length === LISTED && (
          <AppText
            look="note"
            tone="softInk"
          >{`최근 ${LISTED}개입니다. 나머지는 검색으로 찾습니다.`}</AppText>
        )}
      </ShortList>
      {chosen.length > room && (
        <AnnouncedText look="detail" tone="error" text={`이 표에는 ${room}줄만 더 들어갑니다.`} />
      )}
      <Button
        kind="solid"
        label={`${chosen.length}줄 넣기`}
        disabled={!isReady}
        onPress={() => onAdd(chosen.map(({ item, quantity }) => ({ item, quantity: read(quantity).text })))}
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: -theme.gap.side } });
