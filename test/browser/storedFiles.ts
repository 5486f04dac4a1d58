import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Page } from '@playwright/test';
import { connectNodeSqlite } from '@test/storage/connectNodeSqlite';

import type { SqlDriver } from '@/lib/storage/driver';

// expo-sqlite keeps each database in a file of its pool, behind a header that holds the database's name.
const POOL = { folder: 'expo-sqlite', headerBytes: 4096, name: 'documents.db' };
const CHUNK_BYTES = 6_000_000;

/** A page of the app's origin that is not the app, so that nothing holds the files open. */
export async function closeApp(page: Page) {
  await page.goto(new URL('/metadata.json', page.url()).href);
  await page.evaluate((name) => navigator.locks.request(name, () => undefined), POOL.name);
}

const findDatabase = (page: Page) =>
  page.evaluateHandle(async ({ folder, name }) => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(folder);
    for await (const handle of (
      pool as unknown as { values(): AsyncIterable<FileSystemFileHandle> }
    ).values()) {
      if ((await (await handle.getFile()).slice(0, 512).text()).includes(`${name}\0`)) return handle;
    }
    throw new Error('The app has not made its database yet');
  }, POOL);

export async function readDatabase(page: Page): Promise<Buffer> {
  const uri = await (
    await findDatabase(page)
  ).evaluate(async (handle, start) => {
    const reader = new FileReader();
    reader.readAsDataURL((await handle.getFile()).slice(start));
    await new Promise((resolve) => reader.addEventListener('load', resolve));
    return String(reader.result);
  }, POOL.headerBytes);
  return Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64');
}

export async function writeDatabase(page: Page, bytes: Buffer) {
  const stream = await (
    await findDatabase(page)
  ).evaluateHandle(async (handle, start) => {
    for (;;) {
      // The closed app's worker lets go of the file a moment after its page does.
      const opened = await handle.createWritable({ keepExistingData: true }).catch(() => undefined);
      await opened?.truncate(start);
      await opened?.seek(start);
      if (opened) return opened;
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
  }, POOL.headerBytes);
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
    await stream.evaluate(
      async (opened, base64) => opened.write(await (await fetch(`data:;base64,${base64}`)).blob()),
      bytes.subarray(at, at + CHUNK_BYTES).toString('base64'),
    );
  }
  await stream.evaluate((opened) => opened.close());
}

/** Runs `work` on a copy of the bytes in Node's SQLite, and gives back its result and the bytes after it. */
export async function withDatabase<Result>(bytes: Buffer, work: (db: SqlDriver) => Promise<Result>) {
  const folder = mkdtempSync(path.join(tmpdir(), 'documents-'));
  const file = path.join(folder, POOL.name);
  writeFileSync(file, bytes);
  const db = connectNodeSqlite(file);
  try {
    return { result: await work(db), bytes: readFileSync(file) };
  } finally {
    await db.close();
    rmSync(folder, { recursive: true });
  }
}

/** Closes the app, changes its database and starts it again. */
export async function editDatabase(page: Page, work: (db: SqlDriver) => Promise<unknown>) {
  await closeApp(page);
  const { bytes } = await withDatabase(await readDatabase(page), work);
  await writeDatabase(page, bytes);
  await page.goto(new URL('/', page.url()).href);
}

/** Every file that the origin stores, by path, with whether it holds the text. */
export const searchStoredFiles = (page: Page, text: string) =>
  page.evaluate(async (sought) => {
    type Entry = FileSystemFileHandle | { kind: 'directory'; name: string; values(): AsyncIterable<Entry> };
    const found: Record<string, boolean> = {};
    const waiting: [string, Entry][] = [['', (await navigator.storage.getDirectory()) as unknown as Entry]];
    for (const [at, entry] of waiting) {
      if (entry.kind === 'file') found[at] = (await (await entry.getFile()).text()).includes(sought);
      else for await (const child of entry.values()) waiting.push([`${at}/${child.name}`, child]);
    }
    return found;
  }, text);
