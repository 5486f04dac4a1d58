import { type FilledForm, readMeaning } from '@/lib/document/fillForm';
import { type DraftSeed, newDraft } from '@/lib/document/newDraft';
import { fieldMeaning, repeatingSection, singleFieldsOf } from '@/lib/document/places';
import { withFollowingTitle } from '@/lib/document/title';
import { cellKey, ITEMS, maxRowsOf, rowCountOf, rowsOf, typedAt, withRows } from '@/lib/document/values';
import { REDUCTIONS } from '@/lib/pricing/priceItems';
import { ownDetailOf, withTodaysDetails } from '@/lib/profile/ownDetails';
import type { Draft, Values } from '@/types/document';
import type { FieldDef, FormTemplate, Meaning } from '@/types/template';

import { agreedReductionsOf } from './agreedReductions';
import { ownersCarriedTo } from './owners';
import { slipValuesFor } from './paymentSlip';

/** The options of a choice with the meaning `ownSide`. */
export const SIDE_NAMES = { supplier: '공급자', buyer: '구매자' } as const;

const ISSUER = 'issuer.companyName';
const PARTNER = 'partner.name';

/** What every paper has for itself. */
const NEVER_CARRIED: Meaning[] = ['documentDate', 'documentNumber', 'ownSide', 'firstCopyOnly'];

/** What has happened in one deal, and must not be counted in the next. */
const SETTLEMENT: Meaning[] = ['owedBefore', 'received'];

export const isSettlement = (identity?: string) => SETTLEMENT.some((meaning) => meaning === identity);

/** 공급자 or 구매자; empty while a form that asks has no answer. */
function sideOf(form: FilledForm): string {
  const side = form.template.deal?.side;
  return side ? SIDE_NAMES[side] : readMeaning(form, 'ownSide').text;
}

export const isBuying = (form: FilledForm) => sideOf(form) === SIDE_NAMES.buyer;

/** Whether the other form has room for the rows, and a place for all else that makes the total. */
function canPriceAlike(source: FilledForm, target: FormTemplate): boolean {
  const { draft } = source;
  const { repeat, fields = [] } = repeatingSection(target, ITEMS) ?? {};
  if (!repeat) return slipValuesFor(source, target) !== undefined;
  const reductions = REDUCTIONS.filter((meaning) => {
    const { text, hundredths } = readMeaning(source, meaning);
    return text !== '' && (hundredths !== 0n || meaning === 'fixedTotal');
  });
  const hasReturns = source.lookUp(`${ITEMS}.returned`).some(({ text }) => text);
  return (
    rowCountOf(draft.values, ITEMS) <= maxRowsOf(repeat) &&
    (target.vatMode !== 'none' || draft.vatMode === 'none') &&
    reductions.every((meaning) => fieldMeaning(target, meaning)) &&
    (!hasReturns || fields.some(({ key }) => key === 'returned'))
  );
}

/** Whether the other form has the user on the same side of the deal, and can show the same grand total. */
export function canCarryOver(source: FilledForm, target: FormTemplate): boolean {
  const { template } = source;
  if (!template.deal || !template.hasLineItems || !target.deal) return false;
  return (
    target.id !== template.id &&
    (!target.deal.side || sideOf(source) === '' || SIDE_NAMES[target.deal.side] === sideOf(source)) &&
    canPriceAlike(source, target)
  );
}

/** What two forms' fields must share to be the same thing. */
function identityOf(field: FieldDef): string | undefined {
  const { meaning, derive } = field;
  const own = ownDetailOf(field);
  if (derive || (meaning && NEVER_CARRIED.includes(meaning))) return undefined;
  return meaning ?? (own ? `issuer.${own}` : undefined);
}

const identifiedFieldsOf = (template: FormTemplate) =>
  singleFieldsOf(template).flatMap((field) => {
    const identity = identityOf(field);
    return identity ? [{ key: field.key, identity }] : [];
  });

const only = (values: Values, isKept: (key: string) => boolean): Values =>
  Object.fromEntries(Object.entries(values).filter(([key]) => isKept(key)));

/** By identity: what the paper shows, and what it was handed but has no field for. */
function dealValuesOf({ template, draft: { values, handedOn = {} } }: FilledForm): Values {
  const fields = identifiedFieldsOf(template);
  const shown: Values = Object.fromEntries(
    fields.flatMap(({ key, identity }) => (values[key] === undefined ? [] : [[identity, values[key]]])),
  );
  // What is out of sight cannot be corrected, so it lapses once the party that it is about is another.
  const isAsHanded = (name: string) =>
    !(name in shown) || typedAt(shown, name).trim() === typedAt(handedOn, name).trim();
  const unseen = only(handedOn, (identity) => isAsHanded(identity.startsWith('issuer.') ? ISSUER : PARTNER));
  return { ...unseen, ...shown };
}

/** Whether the deal has 원천징수 that this paper does not show. */
export const hidesWithholding = (form: FilledForm): boolean =>
  Boolean(form.draft.handedOn?.withholds && dealValuesOf(form).withholds) &&
  !fieldMeaning(form.template, 'withholds') &&
  !readMeaning(form, 'withheld').text;

/** A row with no date of its own prints its paper's, which the next paper does not share. */
function datedRowsOf(source: FilledForm): Values[] {
  const section = repeatingSection(source.template, ITEMS);
  const dated = section?.fields.some(({ key }) => key === 'date') ? source.usedRows(section) : [];
  const papers = readMeaning(source, 'documentDate');
  return rowsOf(source.draft.values, ITEMS).map((cells, row) => {
    const own = source.read(cellKey(ITEMS, row, 'date'));
    const date = own.text ? own : papers;
    return dated.includes(row) && date.day ? { ...cells, date: date.text } : cells;
  });
}

/** Without what the draft holds out of sight of an earlier deal: its payments and its rows' dates. */
export function forNextDeal(template: FormTemplate, draft: Draft): Draft {
  const section = repeatingSection(template, ITEMS);
  if (!section) return draft;
  const showsDates = section.fields.some(({ key }) => key === 'date');
  const rows = rowsOf(draft.values, ITEMS).map((cells) => only(cells, (key) => showsDates || key !== 'date'));
  return {
    ...draft,
    values: withRows(draft.values, ITEMS, rows),
    handedOn: draft.handedOn && only(draft.handedOn, (identity) => !isSettlement(identity)),
  };
}

/** The next paper of a deal: its customer, rows and what is owed, with today's issuer, date and number. */
export function carryOver(source: FilledForm, target: FormTemplate, seed: DraftSeed): Draft {
  const fresh = newDraft(target, seed);
  // The issuer starts as the source has it, so that what today's profile changes can be told and restored.
  const prefilled = singleFieldsOf(target).flatMap((field) => (ownDetailOf(field) ? field.key : []));
  const blank = only(fresh.values, (key) => !prefilled.includes(key));
  const values = target.hasLineItems
    ? { ...withRows(blank, ITEMS, datedRowsOf(source)), ...agreedReductionsOf(source) }
    : blank;
  const handedOn = dealValuesOf(source);
  for (const { key, identity } of identifiedFieldsOf(target)) {
    if (handedOn[identity] !== undefined) values[key] = handedOn[identity];
    if (identity !== ISSUER && identity !== PARTNER) delete handedOn[identity];
  }
  Object.assign(values, ownersCarriedTo(target, source));
  if (!target.hasLineItems) Object.assign(values, slipValuesFor(source, target));
  const side = fieldMeaning(target, 'ownSide');
  if (side) values[side.key] = sideOf(source);

  const { vatMode } = target.hasLineItems ? source.draft : fresh;
  const carried = { ...fresh, values, vatMode, sourceDocumentId: source.draft.id, handedOn };
  const draft = target.deal?.ahead ? forNextDeal(target, carried) : carried;
  return withFollowingTitle(target, withTodaysDetails(target, draft, seed.profile));
}
