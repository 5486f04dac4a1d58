import { useQuery } from '@tanstack/react-query';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useEditor, useEditorState } from '@/features/editor/state/editorContext';
import type { BalanceOffer as Offer } from '@/lib/billing/balanceOffer';
import { billedLinesIn, OFFERED_BALANCE, placeInBooks } from '@/lib/billing/billingFigures';
import { INVOICE, STATEMENT } from '@/lib/billing/papers';
import { fieldMeaning } from '@/lib/document/places';
import { typedAt } from '@/lib/document/values';
import { dottedDate } from '@/lib/fields/dateText';
import { formatWon, groupDigits } from '@/lib/money/digits';
import { useWorkspace } from '@/shell/workspaceContext';
import type { FieldDef, Section } from '@/types/template';

/** So that a name which is still being typed is not looked up at every key. */
const TYPING_PAUSE_MS = 200;

function sourceOf(offer: Offer): string {
  const won = formatWon(offer.won);
  if (offer.from === 'firstStatement')
    return `첫 거래명세서의 전잔금 ${won}은 이 청구서에 들어 있지 않습니다.`;
  if (offer.from === 'unpaidInvoices') {
    const unpaid = `입금을 확인하지 않은 지난 청구서가 ${offer.count}건 있습니다.`;
    if (offer.received === 0n) return unpaid;
    return `${unpaid} 거래명세서로 받은 ${formatWon(offer.received)}을 빼면 ${won}이 남습니다.`;
  }
  const { statement, paid, correction } = offer;
  const last = `${dottedDate(parseISO(statement.date))} 거래명세서의 잔액`;
  const asWritten = offer.won - correction;
  const written =
    paid === 0n
      ? `${last}이 ${formatWon(asWritten)}입니다.`
      : `${last} ${formatWon(asWritten + paid)}에서 청구서로 받은 ${formatWon(paid)}을 빼면 ${formatWon(asWritten)}입니다.`;
  return correction === 0n ? written : `${written} 나중에 고치거나 삭제한 앞 서류를 반영하면 ${won}입니다.`;
}

function OfferFor({ field: { key, label } }: { field: FieldDef }) {
  const { balanceOffer } = useWorkspace();
  const { documentId, store, setValues } = useEditor();
  const { customer, date } = useEditorState(useShallow(({ form }) => placeInBooks(form)));
  const typed = useEditorState(({ form }) => typedAt(form.draft.values, key));
  const isNew = useEditorState(({ form: { draft } }) => draft.status === 'draft' && !draft.offersRenewal);
  const [taken, setTaken] = useState<{ text: string; customer: string }>();
  const couldOffer = isNew && typed === '' && customer !== '';

  const { data: offer } = useQuery({
    queryKey: ['balance', documentId, customer, date],
    async queryFn({ signal }) {
      await new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE_MS));
      return signal.aborted ? null : balanceOffer(store.getState().form);
    },
    enabled: couldOffer,
    meta: { failure: '지난 잔액을 불러오지 못했습니다.' },
  });

  if (taken?.text === typed) {
    const text =
      taken.customer === customer
        ? `${label}에 ${typed}원을 넣었습니다.`
        : `${label} ${typed}원은 앞서 입력했던 거래처의 금액입니다.`;
    return (
      <Notice text={text}>
        <Button label={`${label} 지우기`} onPress={() => setValues({ [key]: '' })} />
      </Notice>
    );
  }
  if (!couldOffer || !offer) return null;

  const take = (won: bigint) => {
    setTaken({ text: groupDigits(won), customer });
    setValues({ [key]: groupDigits(won), [OFFERED_BALANCE]: String(offer.won) });
  };
  const asWritten = offer.from === 'lastStatement' ? offer.won - offer.correction : offer.won;
  return (
    <Notice text={sourceOf(offer)}>
      <Button kind="solid" label={`${label} ${formatWon(offer.won)} 넣기`} onPress={() => take(offer.won)} />
      {asWritten !== offer.won && (
        <Button label={`${formatWon(asWritten)} 그대로 넣기`} onPress={() => take(asWritten)} />
      )}
    </Notice>
  );
}

/**
 * What a known customer owed before, under the section that names them, since its own field is folded away.
 * A bundle opens with that section filled and longer than a screen, so there it heads the form (no `section`).
 */
export function BalanceOffer({ section }: { section?: Section }) {
  const { template, store } = useEditor();
  const field = fieldMeaning(template, 'owedBefore');
  if (!field || ![STATEMENT, INVOICE].includes(template.id)) return null;
  if (section && !section.fields.some(({ meaning }) => meaning === 'partner.name')) return null;
  const isBundle = billedLinesIn(store.getInitialState().form.draft.values).length > 0;
  return isBundle === (section === undefined) ? <OfferFor field={field} /> : null;
}
