import { Platform as System } from 'react-native';
import { randomUUID } from 'react-native-quick-crypto';
import type { Platform } from '@/core/ports/platform';
import { clock } from './clock';
import { createDatabaseFile } from './database';
import { decoder } from './decoder';
import { createDeliveryPorts } from './delivery';
import { files } from './files';
import { microphone } from './microphone';
import { shell } from './shell';
import { speaker } from './speaker';

export function createPhonePlatform(): Platform {
  return {
    files,
    database: createDatabaseFile('library.db'),
    microphone,
    speaker,
    decoder,
    clock,
    shell,
    checkBench: {
      system:
        System.OS === 'android'
          ? `Android ${System.constants.Release}, ${System.constants.Model}`
          : `iOS ${System.Version}`,
      database: createDatabaseFile('checks.db'),
      loadCipherContract: async () => (await import('../sockets/cipher-contract')).cipherContract,
    },
    ...createDeliveryPorts(),
    newId: () => randomUUID(),
  };
}
