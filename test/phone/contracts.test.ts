import { buildSync } from 'esbuild';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { runInContext } from 'node:vm';
import { expect, onTestFinished, test } from 'vitest';
import { startOffice } from '../contracts/office';
import { checksBut } from '../contracts/ports';
import type { User } from '../contracts/ports/stage';
import { filesIn, md5Of } from '../contracts/received-files';
import { PLATFORMS } from './device/bundle';
import { openPhone, type Phone } from './device/phone';
import { portsOf } from './device/ports';

const entryPoints = ['test/contracts/ports/index.ts'];
const CHECKS = buildSync({ entryPoints, bundle: true, write: false, globalName: 'checks' }).outputFiles[0].text;

function userOf(phone: Phone): User {
  const chosen = join(phone.folder, 'Chosen');
  mkdirSync(chosen);
  return {
    waits: (seconds) => phone.pass(seconds, undefined, seconds),
    setsOnline: async (online) => phone.setOnline(online),
    choosesFile: async (name, text) => writeFileSync((phone.picks = join(chosen, name)), text),
    choosesPlace: async () => void (phone.picks = chosen),
    cancels: async () => void (phone.picks = null),
    receivedFiles: async () => ({
      ...filesIn(chosen),
      ...Object.fromEntries(phone.shared.map(({ name, bytes }) => [name, md5Of(bytes)])),
      ...Object.fromEntries(
        phone.mails.flatMap((mail) => mail.bytes.map((bytes, i) => [mail.attachments[i], md5Of(bytes)])),
      ),
    }),
    async lastMail() {
      const { recipients, subject } = phone.mails.at(-1)!;
      return { recipients, subject };
    },
    removesMailAccount: async () => void (phone.hasMailAccount = false),
  };
}

test.each(PLATFORMS)('on %s the adapters keep the contracts that need a server or a user', async (os) => {
  const [phone, office] = [await openPhone(os), await startOffice()];
  onTestFinished(office.stop);
  const { stagedChecks } = runInContext(`${CHECKS}; checks`, phone.app!.realm);
  const [ports, stage] = [portsOf(phone), { ...office, ...userOf(phone) }];
  for (const name of checksBut('signIn without a window', ...(os === 'ios' ? [] : ['iCloud']))) {
    expect.soft(await stagedChecks[name](ports, stage).then(() => 'kept', String), name).toBe('kept');
  }
});
