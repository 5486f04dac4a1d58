import { after, formOf, linesOf } from '@test/pages/paperOf';

import { renderSample } from '../../../scripts/samples/renderSample';

const images = { seal: 'data:image/png;base64,AAAA' };
const sealsOn = (id, typed, given = images) =>
  renderSample(formOf(id, typed), given).html.split('<img').length - 1;

test('is a Korean page that can run and fetch nothing', () => {
  const { html, pageCount, landscape } = renderSample(formOf('quotation'), images);
  expect({ pageCount, landscape }).toEqual({ pageCount: 1, landscape: false });
  expect(html).toContain('<html lang="ko">');
  expect(html).toContain(
    `content="default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:"`,
  );
  expect(html).not.toMatch(/<script|<link|<a |https?:/);
});

test.each(['<img src=x>', '</style>', '{{name}}', '$&'])('prints %s as text', (typed) => {
  const values = { partnerName: typed, note: typed, issuerAddress: typed, items: [{ name: typed }] };
  expect(linesOf('quotation', values).filter((line) => line === typed)).toHaveLength(4);
  expect(renderSample(formOf('quotation', values), {}).html.match(/<img|<\/style>/g)).toEqual(['</style>']);
});

test('prints both lines of a note as typed', () => {
  expect(after(linesOf('quotation', { note: '두께<5mm\nR&D 포함' }), '특기사항', 2)).toEqual([
    '두께<5mm',
    'R&D 포함',
  ]);
});

test.each(['가'.repeat(200), '國'.repeat(200), '😀'.repeat(200)])(
  'wraps a name with no space inside its cell',
  (name) => {
    const lines = linesOf('quotation', { items: [{ name }] }).filter(
      (line) => line.length > 1 && name.startsWith(line),
    );
    expect(lines.length).toBeGreaterThan(10);
    expect(lines.join('')).toBe(name);
  },
);

test("stamps the seal once on each copy, and only on the issuer's line", () => {
  const ids = ['quotation', 'transaction-statement', 'official-letter', 'resume', 'resignation-letter'];
  expect(ids.map((id) => sealsOn(id))).toEqual([1, 2, 1, 0, 0]);
});

test('prints no seal that is switched off, omitted, missing or not an inline image', () => {
  expect(sealsOn('quotation', { showSeal: false })).toBe(0);
  expect(sealsOn('official-letter', { sealOmitted: true })).toBe(0);
  expect(sealsOn('quotation', {}, {})).toBe(0);
  expect(sealsOn('quotation', {}, { seal: 'file:///seal.png' })).toBe(0);
});

test('embeds the font files that a page needs, and no others', () => {
  const { html, layout } = renderSample(formOf('quotation'));
  expect(html.match(/font-display:swap;[^}]*src:url\(data:font\/woff;base64,d09GR/g)).toHaveLength(
    layout.fontFiles.length,
  );
  expect(layout.fontFiles.length).toBeLessThan(30);
  expect(layout.fontFiles.join()).not.toContain('myeongjo');
  expect(renderSample(formOf('award-certificate')).layout.fontFiles.join()).toContain('myeongjo');
});
