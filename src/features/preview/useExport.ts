import { useEffect, useRef, useState } from 'react';

import { exportFileName } from '@/lib/document/exportFileName';
import type { FilledForm } from '@/lib/document/fillForm';
import type { Pages } from '@/lib/workspace/loadPages';
import { PDF_FAILED } from '@/sharedFeatures/pages/PagesPane';
import { DISK_FULL, isDiskFull, reportFailure, showToast } from '@/shell/toast';
import { useWorkspace } from '@/shell/workspaceContext';
import type { ExportAction } from '@/types/document';
import type { ExportJob } from '@/types/ports';

// A dialog takes a moment to cover the buttons. One that never returns must not keep them locked.
const DIALOG_OPENING_MS = 1000;

export const EXPORT_WORDS = {
  file: { button: '파일에 저장', question: '저장을 마치셨습니까?', done: 'PDF를 저장했습니다.' },
  share: { button: '공유', question: '공유를 마치셨습니까?', done: 'PDF를 공유했습니다.' },
  print: { button: '인쇄', question: '인쇄를 마치셨습니까?', done: '인쇄를 마쳤습니다.' },
} as const;

type Attempt = { action: ExportAction; fileName: string };

export function useExport({ template, draft }: FilledForm, { html, layout, fonts, landscape }: Pages) {
  const { exporter, recordExport, now } = useWorkspace();
  const [busy, setBusy] = useState(false);
  // The system did not say how this one ended, so the user is asked.
  const [unconfirmed, setUnconfirmed] = useState<Attempt | null>(null);
  const running = useRef<Attempt | null>(null);

  useEffect(() => exporter.prepare?.(layout, fonts), [exporter, layout, fonts]);

  const complete = (attempt: Attempt) =>
    recordExport({ ...attempt, documentId: draft.id }).then(
      () => showToast(EXPORT_WORDS[attempt.action].done),
      reportFailure('내보낸 기록을 저장하지 못했습니다.'),
    );

  const run = (action: ExportAction, anchor?: ExportJob['anchor']) => {
    if (running.current) return;
    const attempt = {
      action,
      fileName: exportFileName(template.name, draft.title.trim() || template.name, now()),
    };
    running.current = attempt;
    setBusy(true);
    setUnconfirmed(null);

    const release = () => {
      if (running.current !== attempt) return;
      running.current = null;
      setBusy(false);
    };
    const fail = (error: unknown) => {
      release();
      const message = isDiskFull(error) ? `${PDF_FAILED}. ${DISK_FULL}` : PDF_FAILED;
      showToast(message, { label: '다시 시도', onPress: () => run(action, anchor) });
    };

    const job = { documentId: draft.id, html, layout, fonts, landscape, fileName: attempt.fileName, anchor };
    exporter
      .run(action, job, () => setTimeout(release, DIALOG_OPENING_MS))
      .then((outcome) => {
        // Android's print call returns before its dialog is up, so an unknown outcome keeps the short lock.
        if (outcome === 'unknown') return setUnconfirmed(attempt);
        release();
        if (outcome === 'needsTap')
          showToast('PDF가 준비되었습니다.', { label: '지금 공유', onPress: () => run(action, anchor) });
        return outcome === 'done' ? complete(attempt) : undefined;
      }, fail);
  };

  function confirm(finished: boolean) {
    running.current = null;
    setBusy(false);
    setUnconfirmed(null);
    if (finished && unconfirmed) void complete(unconfirmed);
  }

  return {
    actions: exporter.actions,
    hint: exporter.saveHint,
    busy,
    run,
    unconfirmed: unconfirmed?.action,
    confirm,
  };
}
