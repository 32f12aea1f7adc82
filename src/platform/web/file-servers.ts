import { DeliveryError } from '@/core/delivery/delivery-error';
import type { Upload } from '@/core/delivery/target';
import { AppError } from '@/core/errors';
import { type FileServerLogin, type FileServers, KeyError } from '@/core/ports/file-servers';
import { isLoopbackHost, RELAY_GREETING, RELAY_PATH, type RelayCall, type RelayStep } from '../shared/relay-protocol';

/** A page has no sockets, so the local server that served it speaks FTP and SFTP on its behalf. */
export const webFileServers: FileServers = {
  target: (login) => ({
    upload(upload) {
      const { id, name, hasSheet, file, checkpoint, signal } = upload;
      return relay(
        { call: 'upload', login, id, name, hasSheet, size: file.size, checkpoint },
        { signal, login, upload },
      );
    },
    remove: (receipt, signal) => relay({ call: 'remove', login, receipt }, { signal, login }),
    abandon: ({ id, checkpoint, signal }) => relay({ call: 'abandon', login, id, checkpoint }, { signal, login }),
  }),
  readHostKey: (address, signal) => relay({ call: 'readHostKey', address }, { signal }),
  importKey: (text, passphrase) => relay({ call: 'importKey', text, passphrase }, {}),
};

interface Caller {
  signal?: AbortSignal;
  login?: FileServerLogin;
  upload?: Upload;
}

async function relay<T>(call: RelayCall, caller: Caller): Promise<T> {
  const { signal, upload } = caller;
  // Asked first, so that no password goes to a host that merely serves the app's files.
  if (!isLoopbackHost(location.hostname) || (await post('greeting', null, signal)).text !== RELAY_GREETING) {
    throw new DeliveryError('not-available-here', 'FTP and SFTP need the local server that `npm start` runs');
  }
  let step = await nextStep('jobs', JSON.stringify(call), signal);
  const job = `jobs/${step.job}`;
  try {
    while (step.event !== 'done') {
      upload?.onProgress(step.sentBytes);
      step = await nextStep(job, await answer(step, caller), signal);
    }
  } catch (error) {
    // Should this fail too, the server gives the job up by itself.
    await post(`${job}/cancel`, null).catch(() => {});
    throw error;
  }
  upload?.onProgress(step.sentBytes);
  return step.result as T;
}

async function answer(step: RelayStep, { login, upload }: Caller): Promise<BodyInit | null> {
  if (step.event === 'failed') throw new DeliveryError(step.code, step.message, step.hints);
  if (step.event === 'key-refused') throw new KeyError(step.code);
  if (step.event === 'read' && upload) return (await upload.file.read(step.position, step.length)) as BodyInit;
  if (step.event === 'checkpoint') await upload?.saveCheckpoint(step.checkpoint);
  if (step.event === 'pin' && login?.protocol === 'sftp') await login.pinHostKey(step.hostKey);
  return null;
}

async function nextStep(path: string, body: BodyInit | null, signal?: AbortSignal): Promise<RelayStep> {
  const { status, text } = await post(path, body, signal);
  if (status !== 200) throw new DeliveryError('server-error', `The local server answered ${status}: ${text}`);
  return JSON.parse(text);
}

async function post(path: string, body: BodyInit | null, signal?: AbortSignal) {
  try {
    // Under the page's own `no-referrer` policy, a browser may send `null` for the origin that the relay checks.
    const options = { method: 'POST', body, signal, referrerPolicy: 'same-origin' } as const;
    const response = await fetch(`${location.origin}${RELAY_PATH}/${path}`, options);
    return { status: response.status, text: await response.text() };
  } catch {
    if (signal?.aborted) throw new AppError('cancelled');
    throw new DeliveryError('unreachable', 'The local server is not running');
  }
}
