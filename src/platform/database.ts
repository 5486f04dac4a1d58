import { createSqlRepository } from '@/lib/storage/createSqlRepository';
import type { OnUpgrade } from '@/types/ports';
import type { Repository } from '@/types/repository';

import { connectSqlite } from './connectSqlite';

export function openRepository(onUpgrade?: OnUpgrade): Promise<Repository> {
  return createSqlRepository(connectSqlite, { onUpgrade });
}
