import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type FilledForm, fillForm } from '@/lib/document/fillForm';
import { initialValues, newDraft } from '@/lib/document/newDraft';
import { locate, repeatingSection } from '@/lib/document/places';
import { cellKey, maxRowsOf, withRows } from '@/lib/document/values';
import { limitOf } from '@/lib/fields/fieldTypes';
import { isAdjustment } from '@/lib/pricing/priceItems';
import type { IssuerProfile, StoredValue, Values } from '@/types/document';
import type { FieldDef, FormTemplate, VatMode } from '@/types/template';

export const SAMPLE_KINDS = ['empty', 'typical', 'full'] as const;
type SampleKind = (typeof SAMPLE_KINDS)[number];

/** A field's key and its text as typed, or a repeating section's key and its rows. */
type Typed = Record<string, StoredValue | Values[]>;

const SAMPLE_DAY = new Date(2026, 9, 14, 9);

const SAMPLE_PROFILE: IssuerProfile = {
  companyName: '가나상사',
  bizNo: '123-45-67891',
  representative: '홍길동',
  phone: '02-000-1234',
  address: '서울특별시 가나구 다라로 12, 3층',
  businessType: '도소매',
  businessItem: '사무용품',
  fax: '02-000-1235',
  email: 'gana@example.com',
  bankName: '가나은행',
  accountNumber: '000-1234-567890',
  accountHolder: '가나상사',
  sealImagePath: 'seal',
  defaultVatMode: 'separate',
  keepOfferAnswered: true,
};

/** A new document of 14 October 2026, from 가나상사 unless the profile is null, with values typed into it. */
export function formWith(
  template: FormTemplate,
  typed: Typed,
  { profile = SAMPLE_PROFILE, vatMode }: { profile?: IssuerProfile | null; vatMode?: VatMode } = {},
): FilledForm {
  const draft = newDraft(template, { id: 'sample', now: SAMPLE_DAY, profile, serial: profile && 1 });
  let { values } = draft;
  for (const [key, value] of Object.entries(typed)) {
    const section = repeatingSection(template, key);
    const keys = Array.isArray(value)
      ? value.flatMap(Object.keys).map((column) => cellKey(key, 0, column))
      : [key];
    const stray = keys.find((name) => !locate(template, name));
    if (stray) throw new Error(`${template.id} has no field ${stray}`);
    if (!Array.isArray(value)) values = { ...values, [key]: value };
    else if (section) {
      values = withRows(
        values,
        key,
        value.map((cells) => ({ ...initialValues(section, SAMPLE_DAY), ...cells })),
      );
    }
  }
  return fillForm(template, { ...draft, values, vatMode: vatMode ?? draft.vatMode });
}

const FILLER = '가나다라 마바사 아자차카타파하 Sample 1234 문서의 모든 칸을 끝까지 채웁니다. ';

/** A valid value: as long or as large as the field allows, or short. `serial` tells values apart. */
export function valueFor(field: FieldDef, atCap: boolean, serial: number): StoredValue {
  const day = (serial % 28) + 1;
  switch (field.type) {
    case 'text':
    case 'multiline': {
      const limit = limitOf(field);
      return `값${serial}호 ${atCap ? FILLER.repeat(limit / FILLER.length + 1) : ''}`.slice(0, limit);
    }
    case 'date':
    case 'dateOrMonth':
      return `2026-12-${day}`;
    case 'birthDate':
      return `1995-12-${day}`;
    case 'yearMonth':
      return `2025-${(serial % 12) + 1}`;
    case 'time':
      return `09:${day + 10}`;
    case 'number':
    case 'won': {
      // A part stays below the whole that it is checked against.
      const modest = serial + (field.check?.atMost ? 100 : 700);
      return String(Math.min(field.max ?? Infinity, atCap ? 999_999_999_999 : modest));
    }
    case 'phone':
      return `010-0000-${1000 + (serial % 9000)}`;
    case 'bizNo':
      return '123-45-67891';
    case 'email':
      return `${`mail${serial}`.padEnd(atCap ? limitOf(field) - 12 : 0, 'w')}@example.com`;
    case 'checkbox':
      return true;
    case 'choice':
      return field.options?.[0] ?? '';
    case 'image':
      return field.picture ?? 'photo';
  }
}

/** These exclude the discount in won or each other, or turn the sum negative. The money tests combine them. */
const isAlternative = (field: FieldDef) =>
  field.key === 'returned' || (isAdjustment(field) && field.meaning !== 'discount');

/** A value in every field, and so many rows in every repeating section. */
export function everyField(
  template: FormTemplate,
  rowCount: (most: number) => number,
  valueOf: (field: FieldDef, row: number) => StoredValue,
): Typed {
  const entries = template.sections.flatMap(({ repeat, fields }): [string, Typed[string]][] => {
    const cells = (row: number) =>
      fields
        .filter((field) => !field.derive && !isAlternative(field))
        .map((field): [string, StoredValue] => [field.key, valueOf(field, row)]);
    if (!repeat) return cells(0);
    // A list of recipients would stand in for the fields that are being tried.
    if (repeat.key === template.sheetEach) return [];
    const length = rowCount(maxRowsOf(repeat));
    return [[repeat.key, Array.from({ length }, (_, row) => Object.fromEntries(cells(row)))]];
  });
  return Object.fromEntries(entries);
}

function typicalValues({ id }: FormTemplate): Typed {
  const file = path.join(__dirname, 'typical', `${id}.json`);
  if (!existsSync(file)) throw new Error(`scripts/samples/typical/${id}.json is missing`);
  return JSON.parse(readFileSync(file, 'utf8'));
}

export function sampleForm(template: FormTemplate, kind: SampleKind): FilledForm {
  if (kind === 'empty') return formWith(template, {}, { profile: null });
  if (kind === 'typical') return formWith(template, typicalValues(template));
  let serial = 0;
  return formWith(
    template,
    everyField(
      template,
      (most) => most,
      (field, row) => valueFor(field, row === 0, ++serial),
    ),
  );
}
