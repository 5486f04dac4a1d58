import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { type BrowserContext, expect } from '@playwright/test';

import type { AppUser } from './AppUser';
import { launchApp } from './launchApp';
import { closeApp, readDatabase, withDatabase } from './storedFiles';

const PAUSE_MS = 1000;
const UNBROKEN_MS = 3500;
const LONGEST_ROUND_MS = 6000;

type Options = {
  url: string;
  rounds: number;
  random(): number;
  /** Added to both promises, for a busy machine. */ slackMs: number;
};

/** Playwright starts a browser in a group of its own, which holds the renderer and the storage service too. */
async function processGroupOf(context: BrowserContext): Promise<number> {
  const session = await context.browser()!.newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const { id } = processInfo.find(({ type }) => type === 'browser')!;
  return Number(execFileSync('ps', ['-o', 'pgid=', '-p', String(id)], { encoding: 'utf8' }));
}

/** Edit n goes to the note when even and to the item's price when odd, so a save spans two tables. */
const typeEdit = (user: AppUser, edit: number) =>
  user.field(edit % 2 ? '단가 1' : '특기사항').fill(String(edit));

/** The last edit that survived, once the database has been found sound and the document whole. */
async function inspect(user: AppUser, url: string): Promise<number> {
  await user.showDocuments();
  const listed = await user.documentCard('다라물산').innerText();
  await user.openDocument('다라물산');
  const typed = async (name: string) => Number((await user.field(name).inputValue()).replaceAll(',', ''));
  const price = await typed('단가 1');
  const note = await typed('특기사항');
  expect(Math.abs(price - note)).toBe(1);
  expect(listed.replaceAll(',', '')).toContain(`\n${price + Math.floor(price / 10)}원`);

  await closeApp(user.page);
  const { result } = await withDatabase(await readDatabase(user.page), (db) =>
    db.query('PRAGMA integrity_check'),
  );
  expect(result).toEqual([{ integrity_check: 'ok' }]);
  await user.page.goto(url);
  await user.showDocuments();
  await user.openDocument('다라물산');
  await user.field('단가 1').waitFor();
  return Math.max(price, note);
}

/** Types until the browser is killed. Returns the last edit that has to survive, and the last one begun. */
async function typeUntilKilled(
  user: AppUser,
  processGroup: number,
  from: number,
  { random, slackMs }: Options,
) {
  const typedAt = new Map<number, number>();
  const pauses = random() < 0.5;
  let killedAt = Infinity;
  let promised = from;
  let edit = from;
  const killed = sleep(random() * (LONGEST_ROUND_MS + slackMs)).then(() => {
    killedAt = Date.now();
    process.kill(-processGroup, 'SIGKILL');
  });

  while (killedAt === Infinity) {
    await typeEdit(user, ++edit).catch((error) => killedAt === Infinity && Promise.reject(error));
    typedAt.set(edit, Date.now());
    const pausing = pauses && random() < 0.15;
    await sleep(pausing ? PAUSE_MS + slackMs : random() * 150);
    if (pausing && killedAt === Infinity) promised = edit;
  }
  await killed;
  const oldEnough = [...typedAt]
    .filter(([, at]) => at <= killedAt - UNBROKEN_MS - slackMs)
    .map(([old]) => old);
  return { promised: Math.max(promised, ...oldEnough), begun: edit };
}

/** Kills the browser at random moments of typing, and checks each reopening. Returns the edits that were kept. */
export async function killWhileEditing(options: Options): Promise<number> {
  const profile = mkdtempSync(path.join(tmpdir(), 'soak-'));
  let app = await launchApp(profile, options.url);
  try {
    await app.user.writeQuotation('다라물산', [['볼펜', '1', '1']]);
    await typeEdit(app.user, 2);
    await app.user.saved();
    let kept = 2;
    for (let round = 1; round <= options.rounds; round++) {
      const closed = app.context.waitForEvent('close');
      const { promised, begun } = await typeUntilKilled(
        app.user,
        await processGroupOf(app.context),
        kept,
        options,
      );
      await closed;
      app = await launchApp(profile, options.url);
      kept = await inspect(app.user, options.url);
      expect(kept, `round ${round}`).toBeGreaterThanOrEqual(promised);
      expect(kept, `round ${round}`).toBeLessThanOrEqual(begun);
    }
    return kept;
  } finally {
    await app.context.close();
    rmSync(profile, { recursive: true, force: true });
  }
}
