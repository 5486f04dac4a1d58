import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column } from '@/components/Column';
import { isPriced } from '@/lib/checks/keyBlockingTotal';
import { recipientsSection } from '@/lib/people/recipients';
import { isAdjustment } from '@/lib/pricing/priceItems';
import { theme } from '@/theme/theme';
import type { Section } from '@/types/template';

import { AdjustmentsCard } from './money/AdjustmentsCard';
import { BalanceOffer } from './money/BalanceOffer';
import { TotalsCard } from './money/TotalsCard';
import { WithholdingNotice } from './money/WithholdingNotice';
import { FormerAccountNotice } from './offers/FormerAccountNotice';
import { OfferInEditor } from './offers/OfferInEditor';
import { RenewalOffer } from './offers/RenewalOffer';
import { ReplacedDetailsNotice } from './offers/ReplacedDetailsNotice';
import { RecipientList } from './people/RecipientList';
import { SectionCard } from './SectionCard';
import { Signatures } from './signatures/Signatures';
import { useEditor } from './state/editorContext';

const DISCLAIMERS = {
  taxInvoice: '일반 거래 문서이며 세금계산서를 대신하지 않습니다.',
  issuance: '작성자가 직접 입력하는 문서입니다. 앱은 발급이나 진위 확인을 하지 않습니다.',
} as const;

/** The template's sections, top to bottom; the children end the column. */
export function EditorForm({ children }: { children?: ReactNode }) {
  const { template } = useEditor();
  const { sections, disclaimer } = template;
  const recipients = recipientsSection(template);
  const lastPriced = sections.findLastIndex(isPriced);
  const adjusting = sections.filter(({ fields }) => fields.some(isAdjustment));

  function cardOf(section: Section) {
    if (adjusting.includes(section))
      return section === adjusting[0] && <AdjustmentsCard sections={adjusting} />;
    return section === recipients ? <RecipientList section={section} /> : <SectionCard section={section} />;
  }

  return (
    <Column>
      {disclaimer && (
        <AppText look="note" tone="softInk" style={styles.disclaimer}>
          {DISCLAIMERS[disclaimer]}
        </AppText>
      )}
      <RenewalOffer />
      <ReplacedDetailsNotice />
      <WithholdingNotice />
      <BalanceOffer />
      {sections.map((section, index) => (
        <Fragment key={index}>
          {cardOf(section)}
          {!section.repeat && <OfferInEditor section={section} />}
          <FormerAccountNotice section={section} />
          <BalanceOffer section={section} />
          {index === lastPriced && <TotalsCard />}
        </Fragment>
      ))}
      <Signatures />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  disclaimer: {
    marginBottom: -theme.gap.tight,
    paddingHorizontal: theme.gap.snug,
    paddingVertical: 1,
    borderRadius: theme.corner.notice,
    backgroundColor: theme.color.brandTint,
    textAlign: 'center',
  },
});
