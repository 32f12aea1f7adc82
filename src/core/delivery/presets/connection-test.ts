import { strToU8 } from 'fflate';
import { writeWhole } from '../../file-access';
import { EXPORTS_FOLDER } from '../../export/exporter';
import { withConnection, withOutgoingFile, type Failure } from '../connection';
import { DeliveryError } from '../delivery-error';

export type TestResult =
  /** `leftBehind` names the test file where the target does not let the app remove it. */
  { ok: true; leftBehind: string | null } | ({ ok: false } & Failure);

const TEST_NAME = 'connection-test.txt';
const TEST_TEXT = 'A connection test by Voice Dictation Recorder. You may delete this file.\r\n';

/** Goes the same way as a dictation, and gives the name of the file if it had to stay. */
export async function testConnection(
  place: Parameters<typeof withConnection>[0],
  cancel: AbortSignal,
): Promise<string | null> {
  const { platform } = place.access;
  const { files, network } = platform;
  if (!place.kind.isLocal?.(place.config) && !(await network.isOnline())) {
    throw new DeliveryError('unreachable', 'This device is offline');
  }
  const id = platform.newId();
  const path = `${EXPORTS_FOLDER}/${id}.txt`;
  await writeWhole(files, path, (writer) => writer.append(strToU8(TEST_TEXT)));
  try {
    return await withOutgoingFile(files, { path, mimeType: 'text/plain' }, (file) =>
      withConnection(place, cancel, async ({ target, signal, alive }) => {
        const upload = { id, name: TEST_NAME, file, checkpoint: null, saveCheckpoint: async () => {} };
        const receipt = await target.upload({ ...upload, onProgress: alive, signal });
        // Intake folders often forbid deleting, and a dictation needs no more than what has just worked.
        const isRemoved = await target.remove?.(receipt, signal).then(
          () => true,
          () => false,
        );
        return isRemoved ? null : receipt.remoteName;
      }),
    );
  } finally {
    await files.remove(path).catch(() => {});
  }
}
