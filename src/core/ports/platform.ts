import type { Decoder, Microphone, Speaker } from './audio';
import type { CheckBench } from './check-bench';
import type { Clock } from './clock';
import type { DatabaseFile } from './database';
import type { DeliveryPorts } from './delivery';
import type { Files } from './files';
import type { Shell } from './shell';

/** All that differs between the phone, the browser and Node. */
export interface Platform extends DeliveryPorts {
  files: Files;
  database: DatabaseFile;
  microphone: Microphone;
  speaker: Speaker;
  decoder: Decoder;
  clock: Clock;
  shell: Shell;
  /** Absent on Node, where only the tests run the contracts. */
  checkBench?: CheckBench;
  /** A random UUID. */
  newId(): string;
}
