import { onTestFinished } from 'vitest';
import { Link } from '../support/link';
import { openSender } from '../support/sending';
import { CLIENT_ID } from '../support/servers/cloud-provider';
import { startDropbox } from '../support/servers/dropbox';
import { loopbackUrl } from '../support/servers/web-server';

/** A device with a default preset for a Dropbox stand-in, whose answers a test can change and hold up. */
export async function setUp(draft = {}, ports = {}) {
  const [server, link] = [await startDropbox(), new Link()];
  onTestFinished(() => link.close().then(server.stop));
  const origin = loopbackUrl(await link.forward(server.port));
  const device = await openSender({ ...ports, cloudApps: { dropbox: { clientId: CLIENT_ID, origin }, onedrive: {} } });
  const form = device.engine.presets.edit();
  form.set({ name: 'Office', targetType: 'dropbox', ...draft });
  const refreshToken = server.signedIn();
  await form.useRefreshToken(refreshToken);
  const names = async () => Object.keys(await server.files());
  /** Resolves, once the next upload has reached the server, with the function that lets it go on. */
  const holdUpload = () =>
    new Promise((arrived) => server.before(/upload/, () => new Promise((release) => arrived(release))));
  const preset = await form.save();
  return { server, link, device, preset, refreshToken, names, holdUpload, letter: await device.letter() };
}

export const isAwake = ({ engine }) => engine.awake.state.getState().awake;
