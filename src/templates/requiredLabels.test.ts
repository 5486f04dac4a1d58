import requiredLabels from '@test/templates/requiredLabels.json';

import { readTemplates } from '../../scripts/templates/readTemplates';

// Each form's list is what an office expects on it. `표[열,Σ열]` is a table, with Σ on a column that is
// added up; a middle dot joins labels that may be one field or several.

const squeeze = (text) => text.replace(/\s/g, '');
const NAMING_KEYS = ['label', 'printLabel', 'title', 'heading', 'role', 'rowName'];

function namesIn(node) {
  if (typeof node !== 'object' || node === null) return [];
  return Object.entries(node).flatMap(([key, value]) =>
    NAMING_KEYS.includes(key) && typeof value === 'string' ? [squeeze(value)] : namesIn(value),
  );
}

const has = (node, label) =>
  label.split('·').every((part) => namesIn(node).some((name) => name.includes(squeeze(part))));

// The layouts print these themselves.
const ITEM_COLUMNS = ['품목', '공급가액', '세액', '공급대가', '금액'];

function hasColumn(section, column) {
  const label = column.replace('Σ', '');
  if (section.print === 'items' && ITEM_COLUMNS.includes(label)) return true;
  if (section.numbered && ['번호', '순서'].includes(label)) return true;
  if (label === column) return has([section.fields, section.pen], label);
  return section.fields.some((field) => field.sum && has(field, label));
}

function isPresent(template, entry) {
  const [, columns] = /\[(.*)\]/.exec(entry) ?? [];
  if (!columns) return has(template, entry) || (entry === '합계금액' && template.hasLineItems);
  return template.sections.some(
    (section) => section.repeat && columns.split(',').every((column) => hasColumn(section, column)),
  );
}

it.each(Object.entries(requiredLabels))('%s has every field and column that it must', (id, list) => {
  const [template] = readTemplates([id]);
  expect(list.split('; ').filter((entry) => !isPresent(template, entry))).toEqual([]);
});
