// Makes the README's pictures from the built web app.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { launchApp } from '@test/browser/launchApp';
import { serveSite } from '@test/browser/serveSite';

async function takeScreenshots(profile: string) {
  const { context, page, user } = await launchApp(profile, (await serveSite('dist/web')).url);
  async function shoot(name: string) {
    await page.waitForTimeout(1000);
    await page.screenshot({ path: `docs/screens/${name}.png`, caret: 'hide' });
  }

  await user.setProfile();
  await user.tap('견적서 즐겨찾기');
  await shoot('catalogue');

  await user.start('회의록');
  await user.fill({ 회의명: '1월 영업 회의' });
  await user.back();
  await user.writeQuotation();
  await user.fill({ '규격 1': '80g 2,500매', '단위 1': '박스' });
  await user.tap('품목 1 접기');
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -1000);
  await shoot('editor');

  await user.preview();
  await shoot('preview');
  await user.tap('다른 서식으로 이어 쓰기');
  await user.answer('거래명세서');
  await page.getByRole('heading', { name: '거래명세서' }).waitFor();
  await user.showDocuments();
  await shoot('documents');
  await page.setViewportSize({ width: 1180, height: 820 });
  await shoot('split-view');
  await context.close();
}

const profile = mkdtempSync(path.join(tmpdir(), 'screens-'));
void takeScreenshots(profile).finally(() => rmSync(profile, { recursive: true, force: true }));
