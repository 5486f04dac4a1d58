import { Fragment } from 'react';

import { Button } from '@/components/Button';
import { Caption } from '@/components/Caption';
import { MenuRow } from '@/components/MenuRow';
import type { Workspace } from '@/lib/workspace/createWorkspace';
import { useOpeningWorkspace } from '@/shell/earlyAccess';
import { ask } from '@/shell/sheet';
import { reportFailure } from '@/shell/toast';
import { featuredFirst, findSummary } from '@/templates/catalogue';

import { useStartDocument } from './useStartDocument';

const RECENT = 4;
const AT_LEAST = 5;

async function shortlist(workspace: Workspace) {
  const starred = (await workspace.listFavourites()).map(({ templateId }) => templateId);
  const used = await workspace.listRecentTemplateIds(RECENT + starred.length);
  const recent = used.filter((id) => !starred.includes(id)).slice(0, RECENT);
  const listed = [...starred, ...recent];
  const common = featuredFirst.map(({ id }) => id).filter((id) => !listed.includes(id));
  return [
    { caption: '즐겨찾기', ids: starred },
    { caption: '최근에 쓴 서식', ids: recent },
    { caption: '많이 쓰는 서식', ids: common.slice(0, Math.max(0, AT_LEAST - listed.length)) },
  ].filter(({ ids }) => ids.length > 0);
}

/** The raised button's sheet: a new paper in two taps from either tab. */
export function useNewDocumentSheet(onStarted: (id: string) => void, onBrowse: () => void) {
  const opening = useOpeningWorkspace();
  const start = useStartDocument(onStarted);

  async function open() {
    const groups = await shortlist(await opening);
    const chosen = await ask<() => void>('새 서류', (answer) => (
      <>
        {groups.map(({ caption, ids }) => (
          <Fragment key={caption}>
            <Caption place="sheet">{caption}</Caption>
            {ids
              .flatMap((id) => findSummary(id) ?? [])
              .map(({ id, name, description }) => (
                <MenuRow key={id} label={name} detail={description} onPress={() => answer(() => start(id))} />
              ))}
          </Fragment>
        ))}
        <Button label="모든 서식 보기" onPress={() => answer(onBrowse)} />
      </>
    ));
    chosen?.();
  }

  return () => open().catch(reportFailure('서식을 불러오지 못했습니다.'));
}
