import { type RouteProp, useRoute } from '@react-navigation/native';

import { ScreenFrame } from '@/components/ScreenFrame';
import { StackHeader } from '@/components/StackHeader';
import { SamplePaper } from '@/features/catalogue/SamplePaper';
import { useStartDocument } from '@/features/catalogue/useStartDocument';
import { findSummary } from '@/templates/catalogue';
import type { StackRoutes } from '@/types/routes';

import { useStack } from './useStack';

export function SampleScreen() {
  const stack = useStack();
  const { templateId } = useRoute<RouteProp<StackRoutes, 'Sample'>>().params;
  const start = useStartDocument((id) => stack.replace('Editor', { id }));
  return (
    <ScreenFrame>
      <StackHeader title={`${findSummary(templateId)?.name ?? '서식'} 예시`} onBack={stack.goBack} />
      <SamplePaper templateId={templateId} onStart={() => start(templateId)} />
    </ScreenFrame>
  );
}
