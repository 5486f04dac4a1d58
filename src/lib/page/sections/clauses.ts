import { below, blank, type Block, keptWhole, tied } from '@/lib/page/blocks/block';
import { row } from '@/lib/page/blocks/row';
import { stack } from '@/lib/page/blocks/stack';
import { text, type TextStyle } from '@/lib/page/blocks/text';
import { type Paper, stretchBetween } from '@/lib/page/paper';
import { numbered } from '@/lib/page/wording/numbering';
import { say, sayRows } from '@/lib/page/wording/sentence';
import type { Section } from '@/types/template';

type Clause = { title?: string; text: string };

const CLAUSE: TextStyle = { leading: 1.6, align: 'justify', hanging: true };
const INDENT = 14;
// A title and six lines. The signatures then bring a whole article to their sheet, not its last words.
const TALLEST_UNBROKEN_ARTICLE = 160;

/** The clauses that have anything to say. Under a heading, a section's rows are the items of one article. */
function clausesOf({ form }: Paper, section: Section): Clause[] {
  const fixed = (section.clauses ?? []).map(({ title, text: wording }) => ({
    title,
    text: say(form, wording),
  }));
  const typed = sayRows(form, section);
  const rows =
    section.heading && section.repeat
      ? [
          {
            title: say(form, section.heading),
            text: typed.map((item, at) => numbered(at + 1, item)).join('\n'),
          },
        ]
      : typed.map((item) => ({ title: undefined, text: item }));
  return [...fixed, ...rows].filter((clause) => clause.text !== '');
}

/** Articles are numbered through the whole form, and so are bare items that follow one another. */
export function printClauses(paper: Paper, section: Section): Block | undefined {
  const { sections } = paper.form.template;
  let [article, item] = [0, 0];
  const count = ({ title }: Clause) => {
    [article, item] = title ? [article + 1, 0] : [article, item + 1];
  };
  for (const earlier of sections.slice(0, sections.indexOf(section))) {
    if (earlier.print === 'clauses') clausesOf(paper, earlier).forEach(count);
    else item = 0;
  }

  const blocks = clausesOf(paper, section).map((clause) => {
    count(clause);
    if (!clause.title)
      return below(stretchBetween(paper, 6, 12), text(numbered(item, clause.text), paper.width, CLAUSE));
    const title = text(`제${article}조 (${clause.title})`, paper.width, {
      ...CLAUSE,
      face: 'sansBold',
      role: 'heading',
    });
    const body = row([blank(INDENT), text(clause.text, paper.width - INDENT, CLAUSE)]);
    return below(
      stretchBetween(paper, 9, 14),
      keptWhole(stack([title, tied(body)]), TALLEST_UNBROKEN_ARTICLE),
    );
  });
  return blocks.length > 0 ? stack(blocks) : undefined;
}
