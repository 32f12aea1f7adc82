import { createCipheriv, createHash, randomUUID } from 'node:crypto';
import type { OutgoingFile, Upload } from '@/core/delivery/target';

/** Bytes that neither repeat nor compress, the same for the same seed. */
export function seededBytes(size: number, seed = 0): Buffer {
  const key = createHash('md5').update(String(seed)).digest();
  return createCipheriv('aes-128-ctr', key, key).update(Buffer.alloc(size));
}

export function outgoingFile(bytes: Uint8Array): OutgoingFile {
  return {
    path: `outbox/${randomUUID()}`,
    mimeType: 'audio/mp4',
    size: bytes.length,
    read: async (position, length) => new Uint8Array(bytes.subarray(position, position + length)),
    digest: async (algorithm) => createHash(algorithm).update(bytes).digest('hex'),
  };
}

/** An upload that keeps its checkpoint as the queue does, so passing it again is another attempt. */
export function newUpload(name: string, file: OutgoingFile): Upload {
  const upload: Upload = {
    id: randomUUID(),
    name,
    file,
    checkpoint: null,
    saveCheckpoint: async (checkpoint) => void (upload.checkpoint = checkpoint),
    onProgress: () => {},
    signal: new AbortController().signal,
  };
  return upload;
}
