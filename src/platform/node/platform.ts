import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Platform } from '@/core/ports/platform';
import { timerClock } from '../shared/timer-clock';
import { nodeDatabase } from './database';
import { nodeDecoder } from './decoder';
import { createDeliveryPorts } from './delivery';
import { nodeFiles } from './files';
import { FileMicrophone } from './microphone';
import { PathShell } from './shell';
import { nodeSpeaker } from './speaker';

export interface NodePlatform extends Platform {
  microphone: FileMicrophone;
  shell: PathShell;
}

/** A folder as the device. */
export function nodePlatform(folder: string): NodePlatform {
  mkdirSync(folder, { recursive: true });
  return {
    files: nodeFiles(folder),
    database: nodeDatabase(folder),
    microphone: new FileMicrophone(),
    speaker: nodeSpeaker(),
    decoder: nodeDecoder,
    clock: { ...timerClock, breathe: () => nextTurn() },
    shell: new PathShell(folder),
    ...createDeliveryPorts(),
    newId: randomUUID,
  };
}
