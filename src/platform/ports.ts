import { randomUUID } from 'expo-crypto';

import type { Ports } from '@/types/ports';

import { openRepository } from './database';
import { exporter } from './exporter';
import { images } from './images';
import { rescueStore } from './rescueStore';

export const ports: Ports = {
  openRepository,
  exporter,
  images,
  rescueStore,
  now: () => new Date(),
  newId: randomUUID,
};
