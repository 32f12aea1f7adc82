import { z } from 'zod';
import type { RelayCall, RelayLogin } from '@/platform/shared/relay-protocol';
import { socketFileServers } from '@/platform/sockets/file-servers';
import type { Job } from './job';

const address = z.object({ host: z.string().min(1), port: z.int().min(1).max(65_535) });
const account = address.extend({ username: z.string(), folder: z.string() });
const login = z.discriminatedUnion('protocol', [
  account.extend({ protocol: z.literal('ftp'), password: z.string() }),
  account.extend({
    protocol: z.literal('sftp'),
    password: z.string().optional(),
    privateKey: z.string().optional(),
    hostKey: z.string().nullable(),
  }),
]);
const size = z.int().min(0);

export const callSchema: z.ZodType<RelayCall> = z.discriminatedUnion('call', [
  z.object({
    call: z.literal('upload'),
    login,
    id: z.string(),
    name: z.string(),
    hasSheet: z.boolean().optional(),
    size,
    checkpoint: z.string().nullable(),
  }),
  z.object({ call: z.literal('abandon'), login, id: z.string(), checkpoint: z.string().nullable() }),
  z.object({ call: z.literal('remove'), login, receipt: z.object({ remoteName: z.string(), size }) }),
  z.object({ call: z.literal('readHostKey'), address }),
  z.object({ call: z.literal('importKey'), text: z.string(), passphrase: z.string() }),
]);

/** Runs the phone's own code, with the page in place of the file and the database. */
export function perform(call: RelayCall, job: Job): Promise<unknown> {
  const { signal } = job;
  const targetOf = (login: RelayLogin) =>
    socketFileServers.target(
      login.protocol === 'ftp'
        ? login
        : { ...login, pinHostKey: async (hostKey) => void (await job.ask({ event: 'pin', hostKey })) },
    );
  switch (call.call) {
    case 'upload':
      return targetOf(call.login).upload({
        id: call.id,
        name: call.name,
        hasSheet: call.hasSheet,
        file: { size: call.size, read: (position, length) => job.ask({ event: 'read', position, length }) },
        checkpoint: call.checkpoint,
        saveCheckpoint: async (checkpoint) => void (await job.ask({ event: 'checkpoint', checkpoint })),
        onProgress: (sentBytes) => job.report(sentBytes),
        signal,
      });
    case 'abandon':
      return targetOf(call.login).abandon({ id: call.id, checkpoint: call.checkpoint, signal });
    case 'remove':
      return targetOf(call.login).remove(call.receipt, signal);
    case 'readHostKey':
      return socketFileServers.readHostKey(call.address, signal);
    case 'importKey':
      return socketFileServers.importKey(call.text, call.passphrase);
  }
}
