import { withOutgoingFile } from '@/core/delivery/connection';
import { ensureEqual } from '@/core/ports/contracts/contract';
import type { FileServerLogin } from '@/core/ports/file-servers';
import type { Platform } from '@/core/ports/platform';
import { ensureFails, newFile, type StagedContract } from './stage';

const neverCancelled = () => new AbortController().signal;

/** Delivers a file, and removes it once `meanwhile` has looked. */
async function deliver(ports: Platform, login: FileServerLogin, meanwhile?: (name, md5) => Promise<void>) {
  const target = ports.fileServers!.target(login);
  const { name, md5, ...outgoing } = await newFile(ports);
  const signal = neverCancelled();
  let sent = 0;
  const upload = { id: ports.newId(), name, signal, checkpoint: null, async saveCheckpoint() {} };
  const receipt = await withOutgoingFile(ports.files, outgoing, (file) =>
    target.upload({ ...upload, file, onProgress: (bytes) => (sent = bytes) }),
  );
  ensureEqual([receipt.remoteName, receipt.size], [name, sent]);
  await meanwhile?.(name, md5);
  await target.remove!(receipt, signal);
}

/** Cut links, collisions and names are in `describeTarget`, which every target passes. */
export const fileServersContract: StagedContract = {
  async 'delivers and removes a file by FTP and SFTP'(ports, stage) {
    for (const login of Object.values(await stage.logins())) {
      const held = () => stage.filesOn(login.protocol);
      await deliver(ports, login, async (name, md5) => ensureEqual(await held(), { [name]: md5 }));
      ensureEqual(await held(), {});
    }
  },

  async 'names a wrong password and a refused connection'(ports, stage) {
    const port = Number(new URL((await stage.addresses()).closed).port);
    for (const login of Object.values(await stage.logins())) {
      await ensureFails(deliver(ports, { ...login, password: 'wrong' }), 'DeliveryError', 'sign-in-needed');
      await ensureFails(deliver(ports, { ...login, port }), 'DeliveryError', 'unreachable');
    }
  },

  async 'reads a host key, pins it at first contact, and refuses another'(ports, stage) {
    const { sftp } = await stage.logins();
    const found = [await ports.fileServers!.readHostKey(sftp, neverCancelled())];
    await deliver(ports, { ...sftp, hostKey: null, pinHostKey: async (key) => void found.push(key) });
    const refused = deliver(ports, { ...sftp, hostKey: 'SHA256:old' });
    await ensureFails(refused, 'DeliveryError', 'host-key-changed');
    found.push(await refused.catch((error) => error.hints.hostKey));
    ensureEqual([found.length > 2, ...new Set(found)], [true, sftp.hostKey]);
  },

  async 'signs in with an imported key, and says what is wrong with others'(ports, stage) {
    const { importKey } = ports.fileServers!;
    const [{ sftp }, { text, passphrase, publicKey }] = [await stage.logins(), await stage.key()];
    await deliver(ports, { ...sftp, password: undefined, privateKey: await importKey(text, passphrase) });
    await ensureFails(importKey(text, ''), 'KeyError', 'passphrase-needed');
    await ensureFails(importKey(text, 'wrong'), 'KeyError', 'wrong-passphrase');
    await ensureFails(importKey(publicKey, ''), 'KeyError', 'public-key');
    await ensureFails(importKey('Dear Sir', ''), 'KeyError', 'not-a-key');
  },
};
