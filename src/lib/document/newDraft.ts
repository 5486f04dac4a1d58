import { dottedDate, dottedMonth } from '@/lib/fields/dateText';
import { knownTexts } from '@/lib/people/people';
import { accountMark } from '@/lib/profile/ownDetails';
import { profileForParty } from '@/lib/profile/ownName';
import type { Draft, IssuerProfile, StoredValue, Values } from '@/types/document';
import type { FieldDef, FormTemplate, Repeat, Section, VatMode } from '@/types/template';

import { fieldMeaning } from './places';
import { withFollowingTitle } from './title';
import { withRows } from './values';

/** Null for a form with no number. On a full disk the counter cannot move, and a guess might be handed out twice. */
export type Serial = number | null | 'diskFull';

export type DraftSeed = { id: string; now: Date; profile: IssuerProfile | null; serial: Serial };

function initialValueOf({ initial }: FieldDef, now: Date): StoredValue {
  if (initial === '@today') return dottedDate(now);
  if (initial === '@thisMonth') return dottedMonth(now);
  if (initial === '@thisYear') return String(now.getFullYear());
  return initial ?? null;
}

/** A form with no priced rows has a tick in place of a VAT mode. */
const fromProfile = ({ meaning, prefillFrom }: FieldDef, profile: IssuerProfile) =>
  meaning === 'noVat' ? profile.defaultVatMode === 'none' : prefillFrom && profile[prefillFrom];

export function initialValues(section: Section, now: Date, profile: IssuerProfile | null = null): Values {
  const party = profile && profileForParty(section, profile);
  const entries = section.fields.map((field) => {
    return [field.key, (party && fromProfile(field, party)) || initialValueOf(field, now)] as const;
  });
  return Object.fromEntries(entries.filter(([, value]) => value !== null));
}

export function initialRows(
  section: Section,
  repeat: Repeat,
  now: Date,
  profile?: IssuerProfile | null,
): Values[] {
  const ownTitles = section.print === 'approval' ? profile?.approvalTitles : undefined;
  const rows = ownTitles?.map((title) => ({ title })) ?? repeat.initialRows ?? [{}];
  return rows.map((cells) => ({ ...initialValues(section, now, profile), ...cells }));
}

/** 2027-001 */
const numberText = (now: Date, serial: number) => `${now.getFullYear()}-${String(serial).padStart(3, '0')}`;

/** The key of a mark that makes the empty number field say why it is empty. */
export const NUMBER_NOT_TAKEN = 'numberNotTaken';

export function numberValues(template: FormTemplate, now: Date, serial: Serial): Values {
  const field = fieldMeaning(template, 'documentNumber');
  if (!field || !serial) return {};
  if (serial === 'diskFull') return { [field.key]: '', [NUMBER_NOT_TAKEN]: true };
  return { [field.key]: numberText(now, serial) };
}

function startingVatMode({ vatMode }: FormTemplate, preferred: VatMode = 'separate'): VatMode {
  if (vatMode === 'none' || preferred === 'none') return 'none';
  return vatMode === 'included' ? 'included' : preferred;
}

/** What makes a record new, whatever its content came from. */
export const freshRecord = (id: string, now: Date) =>
  ({
    id,
    status: 'draft',
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    lastExportedAt: null,
    asksWhenInDoubt: true,
  }) as const;

export function newDraft(template: FormTemplate, { id, now, profile, serial }: DraftSeed): Draft {
  const values = template.sections.reduce((filled: Values, section) => {
    const { repeat } = section;
    if (!repeat) return { ...filled, ...initialValues(section, now, profile) };
    return withRows(filled, repeat.key, initialRows(section, repeat, now, profile));
  }, {});
  const writer = template.writer && knownTexts(template.writer, profile?.person);

  return withFollowingTitle(template, {
    ...freshRecord(id, now),
    templateId: template.id,
    templateVersion: template.version,
    title: '',
    titleTyped: false,
    values: {
      ...values,
      ...writer,
      ...accountMark(template, profile),
      ...numberValues(template, now, serial),
    },
    vatMode: startingVatMode(template, profile?.defaultVatMode),
    sourceDocumentId: null,
    offersRenewal: false,
  });
}
