import { ScrollView, StyleSheet } from 'react-native';

import { Bar } from '@/components/Bar';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { useShortScreen } from '@/components/useLayout';
import { truncate } from '@/lib/fields/characters';
import type { ListStatus } from '@/lib/workspace/documentFinder';
import { ask } from '@/shell/sheet';
import { reportFailure } from '@/shell/toast';
import { useWorkspace } from '@/shell/workspaceContext';
import { theme } from '@/theme/theme';

import { type Choice, ChoiceList } from './ChoiceList';
import { formNameOf } from './describeDocument';
import { STATUS_FILTERS } from './statusFilters';
import type { DocumentList } from './useDocumentList';
import type { Selection } from './useSelection';

type ChipProps<Value> = {
  name: string;
  chosen?: Value;
  labelOf(value: Value): string;
  listValues(): Promise<Value[]>;
  onChoose(value?: Value): void;
};

const LONGEST_CHIP = 10;

function FilterChip<Value extends string>({ name, chosen, labelOf, listValues, onChoose }: ChipProps<Value>) {
  async function choose() {
    const choices = (await listValues()).map((value) => ({ value, label: labelOf(value) }));
    const choice = await ask<Choice<Value>>(name, (answer) => (
      <ChoiceList name={name} choices={choices} chosen={chosen} onChoose={answer} />
    ));
    if (choice) onChoose(choice.value);
  }

  return (
    <Chip
      label={chosen === undefined ? name : truncate(labelOf(chosen), LONGEST_CHIP)}
      aria-label={`${name} 필터, ${chosen === undefined ? '전체' : labelOf(chosen)}`}
      icon="chevron-down"
      selected={chosen !== undefined}
      onPress={() => choose().catch(reportFailure('목록을 불러오지 못했습니다.'))}
    />
  );
}

export function FilterBar({
  list: { filter, change },
  selection,
}: {
  list: DocumentList;
  selection: Selection;
}) {
  const { listFilterChoices } = useWorkspace();
  const short = useShortScreen();
  return (
    <Bar style={styles.bar}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.chips, short && styles.thin]}
      >
        <FilterChip
          name="서식"
          chosen={filter.templateId}
          labelOf={(templateId) => formNameOf({ templateId })}
          listValues={async () => (await listFilterChoices()).templateIds}
          onChoose={(templateId) => change({ templateId })}
        />
        <FilterChip
          name="상태"
          chosen={filter.status}
          labelOf={(status) => STATUS_FILTERS[status]}
          listValues={async () => Object.keys(STATUS_FILTERS) as ListStatus[]}
          onChoose={(status) => change({ status })}
        />
        <FilterChip
          name="거래처"
          chosen={filter.customer}
          labelOf={(customer) => customer}
          listValues={async () => (await listFilterChoices()).customers}
          onChoose={(customer) => change({ customer })}
        />
      </ScrollView>
      <Button
        kind="plain"
        label={selection.active ? '취소' : '선택'}
        aria-label={selection.active ? '선택 취소' : '선택'}
        onPress={selection.active ? selection.end : selection.begin}
      />
    </Bar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingRight: theme.gap.snug },
  chips: { gap: theme.gap.tight, paddingLeft: theme.gap.side, paddingVertical: theme.gap.snug },
  thin: { paddingVertical: 4 },
});
