import { withGap, blank, type Block, keepTogether, keepWithPrevious } from '@/lib/page/blocks/block';
import { row } from '@/lib/page/blocks/row';
import { stack } from '@/lib/page/blocks/stack';
import { text, type TextStyle } from '@/lib/page/blocks/text';
import { type Paper, stretchBetween } from '@/lib/page/paper';
import { numberedItem } from '@/lib/page/wording/numbering';
import { fillSentence, rowPhrasesOf } from '@/lib/page/wording/sentence';
import type { SectionOf } from '@/types/template';

type Clause = { title?: string; text: string };

const CLAUSE: TextStyle = { leading: 1.6, align: 'justify', hanging: true };
const INDENT = 14;
// A title and six lines. The signatures then bring a whole article to their sheet, not its last words.
const TALLEST_UNBROKEN_ARTICLE = 160;

/** The clauses that have anything to say. Under a heading, a section's rows are the items of one article. */
function clausesOf({ form }: Paper, section: SectionOf<'clauses'>): Clause[] {
  const fixed = (section.clauses ?? []).map((clause) => {
    const paragraphs = 'paragraphs' in clause ? clause.paragraphs : [clause.text];
    const lines = paragraphs.map((paragraph) => fillSentence(form, paragraph));
    return { title: clause.title, text: lines.filter(Boolean).join('\n') };
  });
  const typed = rowPhrasesOf(form, section);
  const rows =
    section.heading && section.repeat
      ? [
          {
            title: fillSentence(form, section.heading),
            text: typed.map((item, at) => numberedItem(at + 1, item)).join('\n'),
          },
        ]
      : typed.map((item) => ({ title: undefined, text: item }));
  return [...fixed, ...rows].filter((clause) => clause.text !== '');
}

/** Articles are numbered through the whole form, and so are bare items that follow one another. */
export function printClauses(paper: Paper, section: SectionOf<'clauses'>): Block | undefined {
  const { sections } = paper.form.template;
  let article = 0;
  let item = 0;
  const count = ({ title }: Clause) => {
    if (title) article += 1;
    item = title ? 0 : item + 1;
  };
  for (const earlier of sections.slice(0, sections.indexOf(section))) {
    if (earlier.print === 'clauses') clausesOf(paper, earlier).forEach(count);
    else item = 0;
  }

  const blocks = clausesOf(paper, section).map((clause) => {
    count(clause);
    if (!clause.title)
      return withGap(
        stretchBetween(paper, 6, 12),
        text(numberedItem(item, clause.text), paper.width, CLAUSE),
      );
    const title = text(`제${article}조 (${clause.title})`, paper.width, {
      ...CLAUSE,
      face: 'sansBold',
      role: 'heading',
    });
    const body = row([blank(INDENT), text(clause.text, paper.width - INDENT, CLAUSE)]);
    return withGap(
      stretchBetween(paper, 9, 14),
      keepTogether(stack([title, keepWithPrevious(body)]), TALLEST_UNBROKEN_ARTICLE),
    );
  });
  return blocks.length > 0 ? stack(blocks) : undefined;
}
