import { databaseContract } from './database';
import { decoderContract } from './decoder';
import { filesContract } from './files';
import { microphoneContract } from './microphone';
import { secretsContract } from './secrets';
import { speakerContract } from './speaker';

export type { Contract } from './contract';

/** What every adapter of a port must do. Run the checks one after another. */
export const contracts = {
  files: filesContract,
  database: databaseContract,
  secrets: secretsContract,
  decoder: decoderContract,
  microphone: microphoneContract,
  speaker: speakerContract,
};
