import { fieldMeaning } from '@/lib/document/places';
import type { Block } from '@/lib/page/blocks/block';
import { row } from '@/lib/page/blocks/row';
import { text, widthFor } from '@/lib/page/blocks/text';
import type { Paper } from '@/lib/page/paper';
import { splitHonorific } from '@/lib/page/wording/honorific';
import type { Meaning } from '@/types/template';

/** The underlined `○○ 귀하`. */
export function printAddressee({ form }: Paper, width: number, size: number): Block {
  const read = (meaning: Meaning) => form.read(fieldMeaning(form.template, meaning)?.key ?? '').text;
  const { name, honorific } = splitHonorific(
    `${read('partner.name')} ${read('partner.honorific') || '귀하'}`,
  );
  const style = { size: size - 3, padX: 2, padY: 3, look: 'underlined' };
  const honorificWidth = widthFor(honorific, style);
  const fit = { lines: 1, smallest: size - 5 };
  return row([
    text(name, width - honorificWidth, { ...style, size, fit, align: 'center', look: 'underlined bold' }),
    text(honorific, honorificWidth, style),
  ]);
}
