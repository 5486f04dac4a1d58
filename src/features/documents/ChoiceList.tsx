import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MenuRow } from '@/components/MenuRow';
import { SearchBox } from '@/components/SearchBox';
import { toggleState } from '@/components/toggleState';
import { foldForSearch } from '@/lib/search/foldForSearch';
import { regExpOf, searchTermsOf } from '@/lib/search/searchTerms';
import { theme } from '@/theme/theme';

/** With no value, it is the choice of all. */
export type Choice<Value> = { label: string; value?: Value };

type Props<Value> = {
  name: string;
  choices: Choice<Value>[];
  chosen?: Value;
  onChoose(choice: Choice<Value>): void;
};

const SHOWN = 20;

/** A filter's sheet. Past a screenful, the rest is reached by searching. */
export function ChoiceList<Value extends string>({ name, choices, chosen, onChoose }: Props<Value>) {
  const [text, setText] = useState('');
  const tests = searchTermsOf(text).map(regExpOf);
  const found = choices.filter(({ label }) => tests.every((test) => test.test(`\n${foldForSearch(label)}`)));
  const all: Choice<Value>[] = tests.length === 0 ? [{ label: '전체' }] : [];

  return (
    <>
      {choices.length > SHOWN && (
        <View style={styles.search}>
          <SearchBox
            label={`${name} 찾기`}
            placeholder="이름, 초성으로 찾기"
            value={text}
            onChange={setText}
          />
        </View>
      )}
      {[...all, ...found.slice(0, SHOWN)].map((choice) => (
        <MenuRow
          key={choice.value ?? ''}
          label={choice.label}
          icon={choice.value === chosen ? 'radio-button-on' : 'radio-button-off'}
          {...toggleState(choice.value === chosen)}
          repeatable={false}
          onPress={() => onChoose(choice)}
        />
      ))}
      {(found.length === 0 || found.length > SHOWN) && (
        <AppText look="note" tone="softInk">
          {found.length === 0
            ? '고를 항목이 없습니다.'
            : `최근에 쓴 ${SHOWN}개입니다. 나머지는 이름으로 찾아 주십시오.`}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: -theme.gap.side } });
