import { contracts } from '@/core/ports/contracts';
import { clock } from '@/platform/web/clock';
import { createDatabaseFile } from '@/platform/web/database';
import { decoder } from '@/platform/web/decoder';
import { createFiles } from '@/platform/web/files';
import { createMicrophone } from '@/platform/web/microphone';
import { secrets } from '@/platform/web/secrets';
import { shell } from '@/platform/web/shell';
import { createSpeaker } from '@/platform/web/speaker';

const ports = {
  files: createFiles(),
  database: createDatabaseFile('checks.db'),
  microphone: createMicrophone(),
  speaker: createSpeaker(),
  decoder,
  clock,
  shell,
  secrets,
};

Object.assign(globalThis, { contracts, ports });
