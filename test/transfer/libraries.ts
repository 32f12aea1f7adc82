import path from 'node:path';
import { fillLibrary } from '../faults/operations';
import { Device, scratchFolder } from '../support/device';
import { currentStamps, stamped } from '../support/stamps';
import { backUpTo, restoreFile } from './material';

export const NOTHING = { added: 0, copies: 0, present: 0, presetsToSignIn: 0, mendedTakes: 0, incompleteTakes: 0 };

export const backUp = (device, work?) => backUpTo(device, path.join(scratchFolder(), 'backup.zip'), work);
export const blank = (adapt?) => Device.open({ settings: null, adapt });
export const idOf = ({ engine }, name) => engine.library.state.getState().dictations.find((it) => it.name === name).id;
export const editorOf = (device, name) => device.engine.editors.open(idOf(device, name));
export const audioOf = async (device, name) => currentStamps(device.engine, await editorOf(device, name));
export const takePathOf = async (device, name) =>
  path.join(device.folder, [...(await editorOf(device, name)).history.takes.values()][0].path);

export async function filled() {
  const device = await Device.open();
  await fillLibrary(device);
  await device.engine.dictations.setDetails(idOf(device, 'Letter'), { priority: 'urgent', note: 'Grüße 😀' });
  return { device, ...(await backUp(device)) };
}

/** Two devices with the same dictation. */
export async function pair() {
  const [first, second] = [await Device.open(), await Device.open()];
  await first.dictate('Letter', stamped([100, 101]));
  await restoreFile(second, (await backUp(first)).file);
  return [first, second];
}
