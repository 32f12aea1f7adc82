import { test as base, expect } from '@playwright/test';
import { App, type MicrophoneAccess } from './app';
import { startServer } from './server';
import { toneFile } from './sounds';

interface Fixtures {
  /** The WAVE file that the microphone plays at first; a 440 Hz tone by default. */
  microphone: string | undefined;
  microphoneAccess: MicrophoneAccess;
  /** More environment variables for the server. */
  serverEnv: Record<string, string>;
  server: Awaited<ReturnType<typeof startServer>>;
  app: App;
}

/** Each test has its own server and a fresh profile. `page` is blank until `page.goto('/')`. */
export const test = base.extend<Fixtures>({
  microphone: [undefined, { option: true }],
  microphoneAccess: ['granted', { option: true }],
  serverEnv: [{}, { option: true }],

  async server({ serverEnv }, use) {
    const server = await startServer(undefined, serverEnv);
    await use(server);
    await server.stop();
  },

  async app(
    { server, microphone, microphoneAccess, locale, colorScheme, viewport, hasTouch, timezoneId, contextOptions },
    use,
  ) {
    const options = { ...contextOptions, locale, colorScheme, viewport, hasTouch, timezoneId };
    const app = new App(server.url, options, microphoneAccess);
    app.setMicrophone(microphone ?? toneFile(440));
    await app.launch();
    await use(app);
    await app.dispose();
    expect(app.errors, 'errors on the page').toEqual([]);
  },

  context: ({ app }, use) => use(app.context),
  page: ({ app }, use) => use(app.page),
});

export { expect };
