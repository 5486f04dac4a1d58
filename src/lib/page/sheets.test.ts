import { withGap, blank, keepTogether, keepWithPrevious } from './blocks/block';
import { blankCanvas } from './blocks/canvas';
import { row } from './blocks/row';
import { framed, stack } from './blocks/stack';
import { text } from './blocks/text';
import { flowOverSheets, paginate, fitToHeight } from './sheets';

// Every line is 10 px tall.
const lines = (content) => text([...content].join('\n'), 100, { size: 10, leading: 1 });
const cut = (body, height) =>
  paginate(body, height).map((sheet) => {
    const canvas = blankCanvas();
    sheet.body.draw(canvas, 0, 0, sheet.body.height);
    return canvas.layers.texts.map((mark) => mark.text).join('');
  });

test('runs a paragraph on, with at least two lines on each side of the break', () => {
  expect(cut(lines('abcdef'), 50)).toEqual(['abcd', 'ef']);
  expect(cut(stack([lines('abcd'), lines('wxyz')]), 50)).toEqual(['abcd', 'wxyz']);
});

test('takes a heading along with what it heads', () => {
  expect(cut(stack([lines('abcd'), stack([lines('H'), keepWithPrevious(lines('xy'))])]), 50)).toEqual([
    'abcd',
    'Hxy',
  ]);
});

test('brings the last row and the header over with a closing that does not fit', () => {
  const table = framed([...'abcd'].map(lines), lines('H'));
  expect(cut(stack([table, keepWithPrevious(keepTogether(lines('END')))]), 60)).toEqual(['Habc', 'HdEND']);
});

test('breaks a row taller than a sheet, and repeats its label', () => {
  const tall = keepTogether(row([{ ...lines('L'), repeatsAfterBreak: true }, lines('abcdef'), lines('x')]));
  expect(cut(tall, 40)).toEqual(['Labcdx', 'Lef']);
});

test('carries neither a gap nor empty lines to the top of a sheet', () => {
  expect(paginate(stack([lines('abcd'), withGap(30, lines('xy'))]), 50)[1].body.height).toBe(20);
  expect(cut(text(`a${'\n'.repeat(30)}b\nc`, 100, { size: 10, leading: 1 }), 50)).toEqual(['a', 'bc']);
});

test('numbers sheets only when there are several', () => {
  expect(paginate(lines('abcd'), 20).map(({ pageNumber }) => pageNumber)).toEqual(['1 / 2', '2 / 2']);
  expect(paginate(lines('abcd'), 40)[0].pageNumber).toBeUndefined();
});

test('gives up only as much spare room as the sheet demands', () => {
  const arrange = ({ spare }) => blank(10, 100 + 320 * spare);
  expect([500, 305, 50].map((height) => fitToHeight({}, height, arrange).height)).toEqual([420, 300, 100]);
});

test('spreads out over a second sheet that it needs anyway, but not on to a third', () => {
  const arrange = ({ spare }) => stack([blank(10, 600), blank(10, 600 + 1000 * spare), blank(10, 10)]);
  const [, second, ...more] = flowOverSheets({ form: { template: {} } }, arrange);
  expect(more).toEqual([]);
  expect(second.body.height).toBeGreaterThan(950);
});
