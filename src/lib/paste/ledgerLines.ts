// A book with a running balance has lines that move nothing: what was brought forward, and what is carried on.
import { columnSum, type FilledForm } from '@/lib/document/fillForm';
import { locate } from '@/lib/document/places';
import { formatHundredths } from '@/lib/money/digits';
import { addUp } from '@/lib/money/totals';
import type { Values } from '@/types/document';
import type { FieldDef, Section } from '@/types/template';

import type { Ledger, Paste } from './pasteTypes';
import type { RowText } from './readRow';
import { figureIn, mainFieldOf } from './tableFields';

const BROUGHT_FORWARD =
  /^((전[기년월주일]|전년도|지난달)?이월(금|액|금액|잔액|잔고|재고)?|(전[기년월주일]|기초)(잔액|잔고|시재|재고)|전잔[금액])$/;
const CARRIED_ON =
  /^((차[기년월주]|익[년월일]|[금당][기월일]|다음달)이월(금|액|금액)?|(기말|월말|금일)(잔액|잔고|시재|재고)|(\d+월)?([일월누소합총]?계))$/;

function balanceColumnOf(fields: FieldDef[]) {
  const column = fields.find(({ derive }) => derive?.op === 'balance');
  return column?.derive?.op === 'balance' ? { column, rule: column.derive } : undefined;
}

/** Where a table's balance stands, if it has one. */
export function ledgerOf(form: FilledForm, section: Section): Ledger | undefined {
  const balance = balanceColumnOf(section.fields);
  const opening = locate(form.template, balance?.rule.opening ?? '')?.field;
  if (!balance || !opening || !section.repeat) return undefined;
  const hasRows = form.usedRows(section).length > 0;
  const last = hasRows ? columnSum(form, section.repeat, balance.column) : form.read(opening.key);
  return { opening, hasRows, balance: last.hundredths ?? 0n };
}

/** What comes in less what goes out, in hundredths. */
function movementOf(fields: FieldDef[], textAt: (key: string) => string): bigint {
  const { of = [], minus = [] } = balanceColumnOf(fields)?.rule ?? {};
  const sumOf = (keys: string[]) => addUp(keys.map((key) => figureIn(textAt(key)) ?? 0n));
  return sumOf(of) - sumOf(minus);
}

/** `balance` is what the line says that the book stands at. */
export function readLedgerLine({ texts }: RowText, fields: FieldDef[]) {
  const column = balanceColumnOf(fields)?.column;
  if (!column) return undefined;
  const textAt = (key?: string) => [...texts].find(([field]) => field.key === key)?.[1] ?? '';
  const stated = figureIn(textAt(column.key));
  // Merged cells put the words in the date's column.
  const words = (textAt(mainFieldOf(fields)?.key) || textAt(fields[0]?.key)).replace(/[^가-힣\da-z]/gi, '');
  if (BROUGHT_FORWARD.test(words))
    return { kind: 'opening', balance: stated ?? movementOf(fields, textAt) } as const;
  return CARRIED_ON.test(words)
    ? ({ kind: 'closing' } as const)
    : ({ kind: 'entry', balance: stated } as const);
}

export const openingValuesOf = ({ openingBalance }: Paste, ledger?: Ledger): Values =>
  ledger && openingBalance !== undefined ? { [ledger.opening.key]: formatHundredths(openingBalance) } : {};

/** Says where the opening balance goes, and whether the book will end at the balance that was pasted with it. */
export function ledgerCautions(paste: Paste, fields: FieldDef[], ledger?: Ledger): string[] {
  const { rows, refused, overflow, openingBalance, lastBalance } = paste;
  const column = balanceColumnOf(fields)?.column;
  if (!ledger || !column || rows.length === 0) return [];
  const movements = rows.map(({ cells }) => movementOf(fields, (key) => String(cells[key] ?? '')));
  const balance = (openingBalance ?? ledger.balance) + addUp(movements);
  const isWhole = refused.length + overflow.length === 0;

  const cautions: string[] = [];
  if (openingBalance !== undefined && openingBalance !== ledger.balance)
    cautions.push(
      `이월 줄의 값(${formatHundredths(openingBalance)})은 ${ledger.opening.label} 칸에 넣습니다.`,
    );
  if (isWhole && lastBalance !== undefined && lastBalance !== balance)
    cautions.push(
      `마지막 줄의 ${column.label} 칸을 계산한 값(${formatHundredths(balance)})이 붙여넣은 값(${formatHundredths(lastBalance)})과 다릅니다. ${ledger.opening.label} 칸과 줄의 순서를 확인해 주십시오.`,
    );
  return cautions;
}
