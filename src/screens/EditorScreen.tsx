import { type RouteProp, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { Button } from '@/components/Button';
import { FootBar } from '@/components/FootBar';
import { ScreenFrame } from '@/components/ScreenFrame';
import { StackHeader } from '@/components/StackHeader';
import { useShortScreen } from '@/components/useLayout';
import { BesidePage } from '@/features/editor/besidePage/BesidePage';
import { EditorActions } from '@/features/editor/EditorActions';
import { EditorForm } from '@/features/editor/EditorForm';
import { EditorHeader } from '@/features/editor/EditorHeader';
import { EditorContext } from '@/features/editor/state/editorContext';
import { useEditorSession } from '@/features/editor/state/useEditorSession';
import type { FilledForm } from '@/lib/document/fillForm';
import { GestureRoot } from '@/platform/GestureRoot';
import { CARRY_OVER, useCarryOver } from '@/sharedFeatures/carryOver/useCarryOver';
import { DocumentGate } from '@/shell/DocumentGate';
import type { StackRoutes } from '@/types/routes';

import { useStack } from './useStack';
import { useTransitionEnded } from './useTransitionEnded';

function OpenEditor({ opened, field }: { opened: FilledForm; field?: string }) {
  const stack = useStack();
  const { editor, finishEditing, goToField } = useEditorSession(opened);
  const carryOver = useCarryOver((id) => stack.replace('Editor', { id }));
  const { id } = opened.draft;
  // On its side, a phone has no room for a second bar above the keyboard.
  const short = useShortScreen();

  useEffect(() => stack.addListener('beforeRemove', finishEditing), [stack, finishEditing]);

  useEffect(() => {
    if (!field) return;
    goToField(field);
    stack.setParams({ field: undefined });
  }, [stack, field, goToField]);

  const afterSaving = (next: () => void) => () => {
    finishEditing();
    next();
  };

  const actions = <EditorActions onPreview={afterSaving(() => stack.navigate('Preview', { id }))} />;

  return (
    <EditorContext value={editor}>
      <EditorHeader onBack={stack.goBack}>{short && actions}</EditorHeader>
      <BesidePage>
        <EditorForm>
          {opened.template.hasLineItems && (
            <Button icon="arrow-redo-outline" label={CARRY_OVER} onPress={afterSaving(() => carryOver(id))} />
          )}
        </EditorForm>
        {!short && <FootBar>{actions}</FootBar>}
      </BesidePage>
    </EditorContext>
  );
}

export function EditorScreen() {
  const stack = useStack();
  const { id, field } = useRoute<RouteProp<StackRoutes, 'Editor'>>().params;
  // Asked here, because the transition may end before the document has loaded.
  const keyToShow = useTransitionEnded() ? field : undefined;
  return (
    <GestureRoot>
      <ScreenFrame>
        <DocumentGate key={id} id={id} header={<StackHeader title="서류" onBack={stack.goBack} />}>
          {(form) => <OpenEditor opened={form} field={keyToShow} />}
        </DocumentGate>
      </ScreenFrame>
    </GestureRoot>
  );
}
