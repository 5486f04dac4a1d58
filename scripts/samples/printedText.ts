import type { FilledForm } from '@/lib/document/fillForm';
import { renderPages } from '@/lib/page/renderPages';

const CHARACTERS: Record<string, string> = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"' };

/** Each sheet's text without a browser: a line for each printed line, cell by cell. */
export const printedSheets = (form: FilledForm): string[] =>
  renderPages(form, { images: {} })
    .html.split('<section')
    .slice(1)
    .map((sheet) =>
      `<${sheet}`.replace(/<[^>]*>/g, '').replace(/&\w+;/g, (entity) => CHARACTERS[entity] ?? entity),
    );

export const printedText = (form: FilledForm): string => printedSheets(form).join('\n');
