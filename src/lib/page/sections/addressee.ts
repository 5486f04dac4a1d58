import { readMeaning } from '@/lib/document/fillForm';
import type { Block } from '@/lib/page/blocks/block';
import { row } from '@/lib/page/blocks/row';
import { text, type TextStyle, widthFor } from '@/lib/page/blocks/text';
import type { Paper } from '@/lib/page/paper';
import { splitHonorific } from '@/lib/page/wording/honorific';

/** The underlined `○○ 귀하`. */
export function printAddressee(paper: Paper, width: number, size: number): Block {
  const { name, honorific } = splitHonorific(
    readMeaning(paper.form, 'partner.name').text,
    readMeaning(paper.form, 'partner.honorific').text || '귀하',
  );
  const style: TextStyle = { size: size - 3, padX: 2, padY: 3, border: 'underline' };
  const honorificWidth = widthFor(honorific, style);
  const fit = { lines: 1, smallest: size - 5 };
  return row([
    text(name, width - honorificWidth, { ...style, size, fit, align: 'center', face: 'sansBold' }),
    text(honorific, honorificWidth, style),
  ]);
}
