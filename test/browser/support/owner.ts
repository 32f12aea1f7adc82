import type { Page } from '@playwright/test';

/** Gives Chromium its own simulated Touch ID, which recognises the owner until it is told otherwise. */
export async function addAuthenticator(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  const { authenticatorId } = await session.send('WebAuthn.addVirtualAuthenticator', {
    options: { protocol: 'ctap2', transport: 'internal', hasUserVerification: true, isUserVerified: true },
  });
  return {
    recognise: (isUserVerified: boolean) =>
      session.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified }),
    forgetKeys: () => session.send('WebAuthn.clearCredentials', { authenticatorId }),
    remove: () => session.send('WebAuthn.removeVirtualAuthenticator', { authenticatorId }),
  };
}

/** A headless page is always in view, so this says what the browser would on a change of tab. */
export const setInView = (page: Page, inView: boolean) =>
  page.evaluate(
    (value) => {
      for (const name of ['visibilityState', 'webkitVisibilityState']) {
        Object.defineProperty(document, name, { value, configurable: true });
      }
      for (const name of ['visibilitychange', 'webkitvisibilitychange']) document.dispatchEvent(new Event(name));
    },
    inView ? 'visible' : 'hidden',
  );
