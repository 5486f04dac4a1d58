import { VAT_MODE_NAMES } from '@/components/fields/VatModeField';
import { convertedPriceOf, type ItemSuggestion } from '@/lib/suggestions/suggestions';
import type { Suggestion } from '@/types/document';
import type { VatMode } from '@/types/template';

function describePrice(item: ItemSuggestion, vatMode: VatMode): string {
  const { unitPrice, vatMode: basis } = item.details;
  if (unitPrice === '') return '';
  if (item.details.taxFree) return `${unitPrice}원 (면세)`;
  const converted = convertedPriceOf(item, vatMode);
  if (converted) return `${converted}원 (${VAT_MODE_NAMES[basis]} ${unitPrice}원에서 환산)`;
  return basis === vatMode ? `${unitPrice}원` : `${unitPrice}원 (${VAT_MODE_NAMES[basis]} 기준 단가)`;
}

export function describeSuggestion(suggestion: Suggestion, vatMode: VatMode): string {
  const { kind, details } = suggestion;
  if (kind === 'person') {
    const { department, position, birth, staffNumber, phone, email, address } = details;
    const post = [department, position].filter(Boolean).join(' ');
    return [post, birth, staffNumber, phone, email, address].filter(Boolean).slice(0, 3).join(' · ');
  }
  if (kind === 'partner') {
    return [
      details['partner.bizNo'],
      details['partner.contact'],
      details['partner.phone'],
      details['partner.address'],
    ]
      .filter(Boolean)
      .slice(0, 2)
      .join(' · ');
  }
  return [details.spec, details.unit, describePrice(suggestion, vatMode)].filter(Boolean).join(' · ');
}
