import type { VatMode } from '@/types/template';

import { ChoiceField } from './ChoiceField';
import type { FrameProps } from './FieldFrame';

export const VAT_MODE_NAMES = {
  separate: '부가세 별도',
  included: '부가세 포함',
  none: '부가세 없음',
} as const;

const MODES = ['separate', 'included', 'none'] as const;

export function VatModeField(props: FrameProps & { value: VatMode; onChoose(mode: VatMode): void }) {
  return <ChoiceField options={MODES} labelOf={(mode) => VAT_MODE_NAMES[mode]} {...props} />;
}
