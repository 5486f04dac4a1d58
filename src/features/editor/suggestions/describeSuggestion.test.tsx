import { describeSuggestion } from './describeSuggestion';

const details = { spec: '15kg', unit: '망', unitPrice: '22,000', vatMode: 'included' } as const;

it("says 면세 beside a tax-free item's price, which no VAT basis converts", () => {
  const onions = { kind: 'item', name: '양파', details: { ...details, taxFree: true } } as const;
  expect(describeSuggestion(onions, 'separate')).toBe('15kg · 망 · 22,000원 (면세)');
});

it("converts a taxed item's price to the paper's basis, and says so", () => {
  expect(describeSuggestion({ kind: 'item', name: '식용유', details }, 'separate')).toBe(
    '15kg · 망 · 20,000원 (부가세 포함 22,000원에서 환산)',
  );
});
