import { useState } from 'react';

import { Button } from '@/components/Button';
import { FieldGrid } from '@/components/fields/FieldGrid';
import { TypedField } from '@/components/fields/TypedField';
import { MenuRow } from '@/components/MenuRow';
import { errorOf, toPlainSymbols } from '@/lib/fields/parsedValue';
import { plainField } from '@/lib/fields/plainField';

export type RowMenuAnswer = { act: 'insert' | 'move'; at: number } | { act: 'duplicate' };

type Props = { row: number; count: number; onAnswer(answer: RowMenuAnswer): void };

const PLACE = plainField({ key: 'place', label: '옮길 자리', type: 'number', unit: '번째' });

function MoveTo({ count, onAnswer }: Omit<Props, 'row'>) {
  const [text, setText] = useState('');
  const [refused, setRefused] = useState(false);

  function move() {
    const place = Number(toPlainSymbols(text));
    if (Number.isInteger(place) && place >= 1 && place <= count) onAnswer({ act: 'move', at: place - 1 });
    else setRefused(true);
  }

  return (
    <FieldGrid>
      <TypedField
        last
        field={PLACE}
        value={text}
        problem={refused ? errorOf(`1부터 ${count}까지의 수로 입력해 주십시오.`) : undefined}
        onChange={(next) => {
          setText(next);
          setRefused(false);
        }}
        onNext={move}
      >
        <Button kind="plain" label="옮기기" onPress={move} />
      </TypedField>
    </FieldGrid>
  );
}

/** What is done to a row less often than to deserve a button of its own. */
export function RowMenu({ row, count, onAnswer }: Props) {
  return (
    <>
      <MenuRow icon="copy-outline" label="복제" onPress={() => onAnswer({ act: 'duplicate' })} />
      <MenuRow icon="add" label="위에 줄 넣기" onPress={() => onAnswer({ act: 'insert', at: row })} />
      <MenuRow icon="add" label="아래에 줄 넣기" onPress={() => onAnswer({ act: 'insert', at: row + 1 })} />
      {count > 2 && <MoveTo count={count} onAnswer={onAnswer} />}
    </>
  );
}
