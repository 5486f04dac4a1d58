import { type RouteProp, useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { ScreenFrame } from '@/components/ScreenFrame';
import { Spinner } from '@/components/Spinner';
import { StackHeader } from '@/components/StackHeader';
import { ExportBar } from '@/features/preview/ExportBar';
import { ExportWarnings } from '@/features/preview/ExportWarnings';
import { OfferInPreview } from '@/features/preview/OfferInPreview';
import { useExportWarnings } from '@/features/preview/useExportWarnings';
import { useMarkUsed } from '@/features/preview/useMarkUsed';
import type { FilledForm } from '@/lib/document/fillForm';
import { CARRY_OVER, useCarryOver } from '@/sharedFeatures/carryOver/useCarryOver';
import { PagesPane } from '@/sharedFeatures/pages/PagesPane';
import { DocumentGate } from '@/shell/DocumentGate';
import type { StackRoutes } from '@/types/routes';

import { useStack } from './useStack';

function OpenPreview({ form }: { form: FilledForm }) {
  const stack = useStack();
  const warnings = useExportWarnings(form);
  const [continued, setContinued] = useState(false);
  const carryOver = useCarryOver((id) => stack.popTo('Editor', { id }));
  const { id } = form.draft;
  useMarkUsed(form.draft);

  if (!warnings) return <Spinner />;
  if (warnings.length > 0 && !continued) {
    return (
      <ExportWarnings
        warnings={warnings}
        onFix={(field) => stack.popTo('Editor', { id, field })}
        onContinue={() => setContinued(true)}
      />
    );
  }
  return (
    <>
      <OfferInPreview form={form} />
      <PagesPane form={form}>
        {(pages) => (
          <ExportBar form={form} pages={pages}>
            {form.template.hasLineItems && (
              <Button
                kind="plain"
                icon="arrow-redo-outline"
                label={CARRY_OVER}
                onPress={() => carryOver(id)}
              />
            )}
          </ExportBar>
        )}
      </PagesPane>
    </>
  );
}

export function PreviewScreen() {
  const stack = useStack();
  const { id } = useRoute<RouteProp<StackRoutes, 'Preview'>>().params;
  return (
    <ScreenFrame>
      <StackHeader title="PDF 미리보기" onBack={stack.goBack} />
      <DocumentGate key={id} id={id}>
        {(form) => <OpenPreview form={form} />}
      </DocumentGate>
    </ScreenFrame>
  );
}
