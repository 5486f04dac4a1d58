import { filled } from '@test/logic/forms';

import { cellsOfPicked } from './knownItems';
import { suggestionsFrom } from './suggestions';

const itemsOf = (vatTerms: string) =>
  suggestionsFrom(
    filled('price-list', {
      vatTerms,
      prices: [{ name: '복사용지', spec: 'A4', unit: '박스', price: '11000' }, { price: '500' }],
    }),
  ).filter((suggestion) => suggestion.kind === 'item');

it.each([
  ['부가세 포함', '10,000'],
  ['부가세 별도', '11,000'],
  ['부가세 없음', '11,000'],
  ['', '11,000'],
])('takes a price from a 단가표 that says %j to a paper that adds VAT', (vatTerms, unitPrice) => {
  expect(itemsOf(vatTerms).map((item) => cellsOfPicked({ item, quantity: '3' }, 'separate'))).toEqual([
    { name: '복사용지', spec: 'A4', unit: '박스', quantity: '3', unitPrice },
  ]);
});
