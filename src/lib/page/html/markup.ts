/** Text that is already safe to place in a page. Only `markup` makes it. */
export type Markup = { readonly html: string };

type Part = string | number | Markup | readonly Markup[];

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

function htmlOf(part: Part): string {
  if (typeof part === 'number') return String(part);
  if (typeof part === 'string') return part.replace(/[&<>"]/g, (character) => ENTITIES[character] ?? '');
  return 'html' in part ? part.html : part.map(({ html }) => html).join('');
}

/** The one way to build markup: every string placed in it is escaped. */
export function markup(fixed: TemplateStringsArray, ...parts: Part[]): Markup {
  return {
    html: parts.reduce((html: string, part, at) => html + htmlOf(part) + fixed[at + 1], fixed[0] ?? ''),
  };
}
