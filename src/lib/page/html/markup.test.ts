import { markup } from './markup';

test('escapes strings in text and in attributes', () => {
  expect(markup`<p title="${'"><'}">${'R&D <b> $&'}</p>`.html).toBe(
    '<p title="&quot;&gt;&lt;">R&amp;D &lt;b&gt; $&amp;</p>',
  );
});

test('keeps nested markup as it is', () => {
  expect(markup`<p>${[markup`<i>${'&'}</i>`, markup`${1}`]}</p>`.html).toBe('<p><i>&amp;</i>1</p>');
});
