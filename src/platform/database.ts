import { createSqlRepository } from '@/lib/storage/createSqlRepository';
import type { Repository } from '@/types/repository';

import { connectSqlite } from './connectSqlite';

export function openRepository(): Promise<Repository> {
  return createSqlRepository(connectSqlite);
}
