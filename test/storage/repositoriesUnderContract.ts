import { createSqlRepository } from '@/lib/storage/createSqlRepository';
import type { Repository } from '@/types/repository';

import { connectNodeSqlite } from './connectNodeSqlite';
import { createMemoryRepository } from './createMemoryRepository';

/** Rows for `describe.each`: a name, and a way to open an empty repository. */
export const repositoriesUnderContract: [string, () => Promise<Repository>][] = [
  ['the in-memory stand-in', async () => createMemoryRepository()],
  ['SQLite', () => createSqlRepository(async () => connectNodeSqlite())],
];
