import { withOutgoingFile } from '@/core/delivery/connection';
import { ensure, ensureEqual } from '@/core/ports/contracts/contract';
import type { HttpRequest } from '@/core/ports/http';
import { ensureBecomes, ensureFails, newFile, patternOf, type StagedContract } from './stage';

const TEXT = 'Grüße an Zoë 🎙️';
const SECRET = { Authorization: 'Bearer s3cret' };

/** Adapters send text and bytes in different ways. */
const BOTH_WAYS = [TEXT, patternOf(900)].map((body) => ({ method: 'POST', headers: SECRET, body }) as const);

/** What `/echo` saw of a request. */
const echo = async ({ http }, request: HttpRequest) => JSON.parse((await http.send(request)).text);

export const httpContract: StagedContract = {
  async 'resolves with any status, its headers in lower case and its text'({ http }, stage) {
    const { web } = await stage.addresses();
    for (const request of BOTH_WAYS) {
      for (const status of [200, 204, 207, 401, 409, 429, 507]) {
        const answer = await http.send({ ...request, url: `${web}/status/${status}?text=${encodeURIComponent(TEXT)}` });
        ensureEqual([answer.status, answer.headers['retry-after']], [status, '7']);
        ensureEqual(answer.text, status === 204 ? '' : TEXT);
      }
    }
  },

  async 'sends each method with its address, headers and text unchanged'(ports, stage) {
    const { web } = await stage.addresses();
    const path = '/echo/M%C3%BCller%20%26%20%5B2%5D%20100%25:/content?@a.b=c%2Fd';
    for (const method of ['POST', 'PUT', 'PATCH', 'PROPFIND'] as const) {
      const headers = { ...SECRET, 'Content-Type': 'application/json' };
      const seen = await echo(ports, { method, url: web + path, headers, body: ` ${TEXT}\n` });
      ensureEqual([seen.method, seen.path, seen.text], [method, path, ` ${TEXT}\n`]);
      ensureEqual([seen.headers.authorization, seen.headers['content-type']], Object.values(headers));
    }
    const upload = await echo(ports, { method: 'PUT', url: web + path, body: patternOf(9) });
    ensureEqual([upload.method, upload.path], ['PUT', path]);
  },

  async 'makes up no body or type'(ports, stage) {
    const { web } = await stage.addresses();
    for (const method of ['GET', 'POST', 'DELETE', 'MKCOL', 'MOVE'] as const) {
      const seen = await echo(ports, { method, url: `${web}/echo/` });
      ensureEqual([seen.method, seen.text, seen.headers['content-type'] ?? null], [method, '', null]);
    }
  },

  async 'sends a range of a larger buffer, or no bytes, with its length'(ports, stage) {
    const { web } = await stage.addresses();
    const headers = { 'Content-Range': 'bytes 1000-300999/400000' };
    for (const body of [patternOf(400_000).subarray(1000, 301_000), new Uint8Array(0)]) {
      const seen = await echo(ports, { method: 'PUT', url: `${web}/echo/`, headers, body });
      ensureEqual(seen.md5, (await newFile(ports, body)).md5);
      ensureEqual(seen.headers['content-length'], String(body.length));
      ensureEqual(seen.headers['content-range'], headers['Content-Range']);
    }
  },

  async 'sends a file whole, with progress up to its last byte'(ports, stage) {
    const { web } = await stage.addresses();
    const size = 5_000_001;
    const file = await newFile(ports, patternOf(size));
    const progress: number[] = [];
    const request = { method: 'PUT', url: `${web}/echo/`, headers: { 'Content-Type': file.mimeType } } as const;
    const { md5, headers } = await withOutgoingFile(ports.files, file, (body) =>
      echo(ports, { ...request, body, onProgress: (sent) => progress.push(sent) }),
    );
    ensureEqual([md5, headers['content-length'], headers['content-type']], [file.md5, String(size), file.mimeType]);
    ensureEqual(
      progress,
      [...progress].sort((a, b) => a - b),
    );
    ensureEqual(progress.at(-1), size);
  },

  async 'keeps no cookie and no earlier answer'(ports, stage) {
    const { web } = await stage.addresses();
    const counts = new Set();
    for (const request of [...BOTH_WAYS, { method: 'GET' }, { method: 'GET' }] as const) {
      const { headers, count } = await echo(ports, { ...request, url: `${web}/echo/` });
      ensureEqual(headers.cookie ?? null, null);
      counts.add(count);
    }
    ensureEqual(counts.size, 4);
  },

  async 'follows no redirect with text, and takes no credential along with bytes'({ http }, stage) {
    const url = `${(await stage.addresses()).web}/redirect`;
    const [text, bytes] = BOTH_WAYS;
    for (const request of [text, { method: 'GET', headers: SECRET } as const]) {
      const { status } = await http.send({ ...request, url });
      ensure(status === 307 || status === 0, `A redirect gave ${status}`);
    }
    ensureEqual(await stage.strayRequests(), []);
    await http.send({ ...bytes, url });
    ensure(!JSON.stringify(await stage.strayRequests()).includes('s3cret'), 'The credential followed a redirect');
  },

  async 'names a refused connection and a lost or cut answer, and quotes no secret'({ http }, stage) {
    const { web, closed } = await stage.addresses();
    for (const request of BOTH_WAYS) {
      for (const address of [`${closed}/`, `${web}/drop`, `${web}/cut`]) {
        const sending = http.send({ ...request, url: `${address}?key=s3cret` });
        await ensureFails(sending, 'DeliveryError', 'unreachable');
        const held = await sending.catch((error) => JSON.stringify([error, error.message, error.cause]));
        ensure(!String(held).includes('s3cret'), `The error holds the secret: ${held}`);
      }
    }
  },

  async 'hangs up when cancelled, and sends nothing when cancelled beforehand'(ports, stage) {
    const url = `${(await stage.addresses()).web}/hang`;
    for (const request of BOTH_WAYS) {
      const cancel = new AbortController();
      const send = () =>
        ensureFails(ports.http.send({ ...request, url, signal: cancel.signal }), 'DeliveryError', 'unreachable');
      const sending = send();
      await ensureBecomes(ports, stage.hanging, 1);
      cancel.abort();
      await sending;
      await send();
      await ensureBecomes(ports, stage.hanging, 0);
    }
  },

  async 'gives up on an answer after a minute, but leaves an upload to its progress'(ports, stage) {
    const url = `${(await stage.addresses()).web}/hang`;
    const cancel = new AbortController();
    let sent = 0;
    const [call, upload] = BOTH_WAYS.map((request) =>
      ports.http.send({
        ...request,
        url,
        signal: cancel.signal,
        onProgress: (bytes) => (sent = Math.max(sent, bytes)),
      }),
    );
    const ends = [ensureFails(call, 'DeliveryError', 'timed-out'), ensureFails(upload, 'DeliveryError', 'unreachable')];
    await ensureBecomes(ports, async () => [await stage.hanging(), sent], [2, 900]);
    await stage.waits(61);
    await ends[0];
    await ensureBecomes(ports, stage.hanging, 1);
    cancel.abort();
    await ends[1];
  },

  async 'hashes a range of a larger buffer'({ http }) {
    const hash = await http.sha256(Uint8Array.of(0, 97, 98, 99, 0).subarray(1, 4));
    // The example “abc” of FIPS 180.
    const hex = Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
    ensureEqual(hex, 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
  },
};
