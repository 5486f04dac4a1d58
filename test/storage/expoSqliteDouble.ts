// expo-sqlite over SQLite in Node. test/phone/setup.ts installs it for every iOS and Android test.
import { Platform } from 'react-native';

import type { SqlValue } from '@/lib/storage/driver';

import { connectNodeSqlite } from './connectNodeSqlite';

const DISK_FULL = 'database or disk is full';
const resultCodes: [RegExp, number][] = [
  [/malformed/, 11],
  [/disk is full/, 13],
  [/constraint failed/, 19],
];

let db = connectNodeSqlite();
let launch = 0;

/** A fresh install. */
export function resetDatabase(): void {
  launch += 1;
  void db.close();
  db = connectNodeSqlite();
}

/** The process dies: what was committed stays, the rest is lost, and the old connection never answers. */
export async function simulateRestart(): Promise<void> {
  launch += 1;
  await db.exec('ROLLBACK').catch(() => undefined);
}

/** Every write fails, however small, as it does when there is no room for the journal. */
export const setDiskFull = (full: boolean) => db.exec(`PRAGMA query_only = ${full}`);

/** For use once the app has created its tables. */
export const damageDatabase = () =>
  db.exec(`
    PRAGMA writable_schema = ON;
    UPDATE sqlite_schema SET sql = 'CREATE nonsense' WHERE name = 'documents';
    PRAGMA writable_schema = RESET`);

/** Reads or changes the database behind the app's back. */
export const runSql = <Row>(sql: string) => db.query<Row>(sql);

function nativeError(call: string, cause: unknown): Error {
  const words = (cause as Error).message.replace('attempt to write a readonly database', DISK_FULL);
  const code = resultCodes.find(([wording]) => wording.test(words))?.[1] ?? 1;
  const message =
    Platform.OS === 'android'
      ? `Call to function '${call}' has been rejected.\n→ Caused by: Error code ${code}: ${words}`
      : `Calling the '${call}' function has failed\n→ Caused by: Error code ${code}: ${words}`;
  return Object.assign(new Error(message), { code: 'ERR_INTERNAL_SQLITE_ERROR' });
}

/** iOS binds a C string, and UTF-8 has no place for half a surrogate pair. */
function asBound(value: SqlValue): SqlValue {
  if (typeof value !== 'string') return value;
  return Buffer.from(Platform.OS === 'ios' ? value.replace(/\0.*/s, '') : value).toString();
}

export async function openDatabaseAsync() {
  const openedIn = launch;
  const native = <Result>(call: string, work: () => Promise<Result>): Promise<Result> =>
    openedIn === launch
      ? work().catch((cause) => Promise.reject(nativeError(call, cause)))
      : new Promise(() => undefined);

  return {
    execAsync: (script: string) => native('execAsync', () => db.exec(script)),
    closeAsync: async () => undefined,
    async prepareAsync(sql: string) {
      let failed = false;
      return {
        async executeAsync(params: SqlValue[]) {
          failed = true;
          const rows = await native('runAsync', () => db.query(sql, params.map(asBound)));
          failed = false;
          return { getAllAsync: async () => rows };
        },
        async finalizeAsync() {
          // The web's wording, which is the worst of the three: it says nothing of the cause.
          if (failed) throw new Error('Error finalizing statement');
        },
      };
    },
  };
}
