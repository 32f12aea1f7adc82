import { createHash, randomFillSync } from 'node:crypto';
import type { AppProcess } from '../device/app-process';
import { defineExpoModule } from './expo';
import { send } from './http';

/** What expo-auth-session needs, with a user who allows what the provider's page asks. */
export function installSignIn(app: AppProcess) {
  const { phone } = app;

  async function allow(url: string) {
    const page = Buffer.from((await send(app, url, {})).body).toString();
    return /href="([^"]+)">Allow/.exec(page)![1].replaceAll('&amp;', '&');
  }

  /** Android's browser is another app, whose redirect comes back as a link just before the app is in front again. */
  async function openBrowserAsync(url: string) {
    const redirect = await allow(url);
    setImmediate(async () => {
      await phone.leave();
      phone.emit('link', redirect);
      await phone.open();
    });
    return { type: 'opened' };
  }
  const openAuthSessionAsync = async (url: string) => ({ type: 'success', url: await allow(url) });

  defineExpoModule(
    app,
    'ExpoWebBrowser',
    app.promised(phone.os === 'ios' ? { openAuthSessionAsync } : { openBrowserAsync }),
  );
  defineExpoModule(app, 'ExpoCrypto', {
    getRandomValues: randomFillSync,
    ...app.promised({
      digestStringAsync: (algorithm, text, { encoding }) =>
        createHash(algorithm.replace('-', '')).update(text).digest(encoding),
    }),
  });
  defineExpoModule(app, 'ExpoCryptoAES', { EncryptionKey: class {}, SealedData: class {} });
  defineExpoModule(app, 'ExpoApplication');
}
