import { fireEvent, render, screen } from '@testing-library/react-native';

import { PageView } from './PageView';

const html = '<!doctype html><p>견적서</p>';
const view = () => screen.getByLabelText('PDF 미리보기');

beforeEach(() => render(<PageView html={html} landscape={false} />));

it('shows the pages as they print, without script', () => {
  expect(view().props).toMatchObject({ source: { html }, javaScriptEnabled: false, textZoom: 100 });
});

it('hands no address to the browser and follows none', () => {
  const { originWhitelist, onShouldStartLoadWithRequest: allows } = view().props;
  expect(originWhitelist).toEqual(['*']);
  expect(allows({ url: 'about:blank' })).toBe(true);
  expect(['https://example.com/', 'tel:0212345678', 'file:///'].filter((url) => allows({ url }))).toEqual([]);
});

it.each(['contentProcessDidTerminate', 'renderProcessGone'])('starts a new view on %s', (event) => {
  const dead = view();
  fireEvent(dead, event);
  expect(view() === dead).toBe(false);
  expect(view().props.source).toEqual({ html });
});
