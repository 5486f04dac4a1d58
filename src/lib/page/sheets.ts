import type { PathMark } from '@/types/marks';
import type { FormTemplate } from '@/types/template';

import type { Block } from './blocks/block';
import type { Paper } from './paper';

export type Sheet = {
  body: Block;
  pageNumber?: string;
  /** It goes on from the sheet before. */
  continues?: boolean;
  /** A ceremonial sheet's frame, which has no paths on paper that is already framed. */
  ornament?: PathMark[];
  /** Holds small copies to be cut apart, each with its own disclaimer. */
  toBeCut?: boolean;
};

export const MARGINS = { top: 60, side: 60, bottom: 68 };
export const CUT_SHEET_MARGIN = 36;

// A few pixels short of A4, because Android rounds the paper down and WebKit rounds the content up.
export const sheetSizeOf = ({ landscape }: Pick<FormTemplate, 'landscape'>) =>
  landscape ? { width: 1122, height: 790 } : { width: 794, height: 1118 };

export function printableAreaOf(template: FormTemplate) {
  const { width, height } = sheetSizeOf(template);
  return { width: width - 2 * MARGINS.side, height: height - MARGINS.top - MARGINS.bottom };
}

const DISCLAIMERS = {
  taxInvoice: '이 문서는 일반 거래 문서이며 세금계산서를 대신하지 않습니다.',
  issuance: '이 문서는 작성자가 직접 입력한 것으로, 앱은 발급이나 진위 확인을 하지 않습니다.',
};

export const disclaimerOf = ({ disclaimer }: FormTemplate) => (disclaimer ? DISCLAIMERS[disclaimer] : '');

const HALVINGS = 5;
const FEW_SHEETS = 3;

/** Searches by halves for the most spare room at which an arrangement still fits. */
function stretchToFill<Result>(tightest: Result, ifFits: (spare: number) => Result | undefined): Result {
  let best = tightest;
  let spare = 0;
  for (let tries = 0, step = 1; tries <= HALVINGS && spare < 1; tries++, step /= 2) {
    const looser = ifFits(spare + step);
    if (looser) {
      best = looser;
      spare += step;
    }
  }
  return best;
}

/** The most spacious arrangement within the height, or else the tightest: blank rows never cost a page. */
export function fitToHeight(paper: Paper, height: number, arrange: (paper: Paper) => Block): Block {
  const tightest = arrange({ ...paper, spare: 0 });
  if (tightest.height > height) return tightest;
  return stretchToFill(tightest, (spare) => {
    const body = arrange({ ...paper, spare });
    return body.height <= height ? body : undefined;
  });
}

/** Cuts a body into numbered sheets. */
export function paginate(body: Block, height: number): Sheet[] {
  const bodies: Block[] = [];
  let rest = body;
  while (rest.height > height) {
    const halves = rest.split?.(height, false) ?? rest.split?.(height, true);
    if (!halves) break;
    const [head, tail] = halves;
    bodies.push(head);
    rest = tail;
  }
  bodies.push(rest);
  return bodies.map((part, at) => ({
    body: part,
    continues: at > 0,
    pageNumber: bodies.length > 1 ? `${at + 1} / ${bodies.length}` : undefined,
  }));
}

/** Arranges a body and lets it run over as many sheets as it needs. */
export function flowOverSheets(paper: Paper, arrange: (paper: Paper) => Block): Sheet[] {
  const { height } = printableAreaOf(paper.form.template);
  const sheets = paginate(fitToHeight(paper, height, arrange), height);
  if (sheets.length === 1 || sheets.length > FEW_SHEETS) return sheets;
  // A contract that needs a second sheet anyway need not be set as tightly as one that is saving it.
  return stretchToFill(sheets, (spare) => {
    const relaxed = paginate(arrange({ ...paper, spare }), height);
    return relaxed.length === sheets.length ? relaxed : undefined;
  });
}
