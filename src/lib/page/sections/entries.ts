import { locate } from '@/lib/document/places';
import { holdsOption, holdsPicture, holdsTick } from '@/lib/fields/fieldTypes';
import type { Seal } from '@/lib/page/blocks/drawLine';
import { holdsSeal, imageNamed, type Paper, SEAL_SIZES, sealOf, signingAt } from '@/lib/page/paper';
import { chooseWording, meetsCondition } from '@/lib/page/wording/conditions';
import { fillSentence, fillOrEmpty } from '@/lib/page/wording/sentence';
import { splitSigningMark } from '@/lib/page/wording/signingMark';
import type { Scope } from '@/lib/page/wording/slots';
import { isOnlyForBusiness } from '@/lib/profile/ownName';
import type { Strokes } from '@/types/signature';
import type { FieldDef, PaperCell, Section, SectionOf } from '@/types/template';

/** A label and what is printed against it, whether in a grid, a list or a box. */
export type Entry = Pick<FieldDef, 'label' | 'half' | 'weight' | 'lines' | 'align' | 'strong' | 'mark'> & {
  text: string;
  field?: FieldDef;
  image?: string;
  seal?: Seal;
  /** Its mark is the place for the user's seal, whether or not there is one. */
  takesSeal?: boolean;
  /** Set where its mark can be signed with a finger. A signature takes the seal's place. */
  signingKey?: string;
  signature?: Strokes;
};

/** Stands for a row of a repeating section that has none, so that an empty form can be filled by pen. */
const NO_ROW = -1;

export const hasOwnCell = ({ printed, picture }: FieldDef) => printed !== 'elsewhere' && picture !== 'seal';

export const labelOf = ({ form }: Paper, field: FieldDef, scope?: Scope) =>
  field.printLabel === undefined ? field.label : fillSentence(form, field.printLabel, scope);

/** Once for a single section; once per used row, or per blank one, for a repeating section. */
export function scopesOf({ form }: Paper, section: Section): Scope[] {
  if (!section.repeat) return [{ section }];
  const used = form.usedRows(section);
  const rows = used.length > 0 ? used : Array.from({ length: section.repeat.ruledRows || 1 }, () => NO_ROW);
  return rows.map((row) => ({ section, row }));
}

function fieldEntry(paper: Paper, field: FieldDef, scope: Scope): Entry | undefined {
  const { form } = paper;
  const { key, printAs, half, lines, align, weight, strong } = field;
  const typed = form.lookUp(key, scope)[0]?.text ?? '';
  const label = labelOf(paper, field, scope);
  const optional = field.printed === 'whenFilled' || isOnlyForBusiness(form, { ...scope, field });
  if (holdsPicture(field)) {
    const image = imageNamed(paper, typed);
    return optional && !image ? undefined : { label, text: '', half, lines, field, image };
  }
  const boxes = holdsTick(field) || (holdsOption(field) && typed === '');
  const said = fillOrEmpty(form, printAs ?? (boxes ? `{${key}:boxes}` : `{${key}}`), scope);
  if (optional && (printAs ? said : typed) === '') return undefined;
  const { text, mark } = splitSigningMark(said, field.mark);
  const seal = mark ? sealOf(paper, scope.section, SEAL_SIZES.boxed, mark.length) : undefined;
  const ownLabel = holdsTick(field) && !printAs && field.printLabel === undefined;
  const style = { half, lines, align, mark, weight, strong, ...(mark && signingAt(paper, key)) };
  return { ...style, label: ownLabel ? '' : label, text, field, seal, takesSeal: holdsSeal(scope.section) };
}

function paperEntry(paper: Paper, cell: PaperCell, scope: Scope): Entry | undefined {
  const { form } = paper;
  if (!meetsCondition(form, cell, scope)) return undefined;
  return {
    ...cell,
    label: fillSentence(form, cell.label, scope),
    text: fillOrEmpty(form, cell.text, scope),
    ...(cell.mark && signingAt(paper, chooseWording(form, cell.label, scope))),
  };
}

function inPairs(entries: Entry[]): Entry[][] {
  const rows: Entry[][] = [];
  for (const entry of entries) {
    const last = rows.at(-1);
    if (entry.half && last?.length === 1 && last[0]?.half) last.push(entry);
    else rows.push([entry]);
  }
  return rows;
}

/** A grid may have all of these keys, and every section has `fields`. */
type Cells = Pick<SectionOf<'grid'>, 'fields' | 'paperRows' | 'pen' | 'portrait'>;

/** A section's entries in their rows on paper, without the optional ones that are empty. */
export function entryRowsOf(paper: Paper, scope: Scope): Entry[][] {
  const { fields, paperRows, pen = [], portrait }: Cells = scope.section;
  const entriesFor = (cells: (string | PaperCell)[]) =>
    cells.flatMap((cell) => {
      if (typeof cell !== 'string') return paperEntry(paper, cell, scope) ?? [];
      const field = fields.find(({ key }) => key === cell) ?? locate(paper.form.template, cell)?.field;
      return (field && fieldEntry(paper, field, scope)) ?? [];
    });
  if (paperRows)
    return [...paperRows.map(entriesFor), ...inPairs(entriesFor(pen))].filter((row) => row.length > 0);
  const keys = fields.filter((field) => hasOwnCell(field) && field.key !== portrait).map(({ key }) => key);
  return inPairs(entriesFor([...keys, ...pen]));
}

export const entriesOf = (paper: Paper, scope: Scope): Entry[] => entryRowsOf(paper, scope).flat();
