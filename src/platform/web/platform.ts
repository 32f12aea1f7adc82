import type { Platform } from '@/core/ports/platform';
import { clock } from './clock';
import { createDatabaseFile } from './database';
import { decoder } from './decoder';
import { createDeliveryPorts } from './delivery';
import { createFiles } from './files';
import { createMicrophone } from './microphone';
import { shell } from './shell';
import { createSpeaker } from './speaker';

export function createWebPlatform(): Platform {
  return {
    files: createFiles(),
    database: createDatabaseFile('library.db'),
    microphone: createMicrophone(),
    speaker: createSpeaker(),
    decoder,
    clock,
    shell,
    checkBench: { system: navigator.userAgent, database: createDatabaseFile('checks.db') },
    ...createDeliveryPorts(),
    newId: () => crypto.randomUUID(),
  };
}
