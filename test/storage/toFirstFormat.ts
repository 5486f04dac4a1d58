import type { SqlDriver } from '@/lib/storage/driver';
import { migrations } from '@/lib/storage/migrations';

async function namesIn(db: SqlDriver, source: string) {
  return (await db.query<{ name: string }>(`SELECT name FROM ${source}`)).map(({ name }) => name);
}

const TABLES = "main.sqlite_schema WHERE type = 'table'";

/** Keeps of a database only what format 1 has a place for, to try the migration at sizes past the fixture's. */
export async function toFirstFormat(db: SqlDriver) {
  await db.exec('PRAGMA foreign_keys = OFF; PRAGMA temp_store = MEMORY');
  for (const table of await namesIn(db, TABLES)) {
    await db.exec(`CREATE TEMP TABLE old_${table} AS SELECT * FROM ${table}; DROP TABLE ${table}`);
  }
  await db.exec(`${migrations[0]}; PRAGMA user_version = 1`);
  for (const table of await namesIn(db, TABLES)) {
    const columns = await namesIn(db, `pragma_table_info('${table}')`);
    await db.exec(`INSERT OR IGNORE INTO ${table} SELECT ${columns} FROM old_${table}`);
  }
  await db.exec('DELETE FROM suggestion_uses WHERE name_id NOT IN (SELECT id FROM suggestion_names); VACUUM');
}
