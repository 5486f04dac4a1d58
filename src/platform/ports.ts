import { randomUUID } from 'expo-crypto';

import type { Ports } from '@/types/ports';

import { openRepository } from './database';
import { exporter } from './exporter';
import { images } from './images';

export const ports: Ports = { openRepository, exporter, images, now: () => new Date(), newId: randomUUID };
