import { Base64 } from 'js-base64';
import { common, translate } from '@/i18n';
import type { Answer } from './app-lock';
import type { DeviceGuard } from './device-guard-type';

const CREDENTIAL_KEY = 'app-lock-credential';
const ES256 = -7;
const RS256 = -257;

const challenge = () => crypto.getRandomValues(new Uint8Array(32));

/** WebAuthn works only under a host name, not under an address. */
async function canAsk(): Promise<boolean> {
  if (!window.PublicKeyCredential || /^[\d.]+$|:/.test(location.hostname)) return false;
  return PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable();
}

/** The computer makes a credential only for its own user, so this is a proof too, and one that needs no earlier key. */
async function askAfresh(): Promise<Answer> {
  if (!(await canAsk())) return 'impossible';
  const name = translate(common).appName;
  const credential = await navigator.credentials.create({
    publicKey: {
      challenge: challenge(),
      rp: { name },
      user: { id: new TextEncoder().encode(CREDENTIAL_KEY), name, displayName: name },
      pubKeyCredParams: [ES256, RS256].map((alg) => ({ type: 'public-key', alg })),
      authenticatorSelection: {
        authenticatorAttachment: 'platform',
        residentKey: 'discouraged',
        userVerification: 'required',
      },
    },
  });
  if (!credential) return 'refused';
  localStorage.setItem(CREDENTIAL_KEY, credential.id);
  return 'confirmed';
}

/** The browser itself enforces the user's verification. No signature is checked, because no server is involved. */
async function ask(): Promise<Answer> {
  const known = localStorage.getItem(CREDENTIAL_KEY);
  if (!known || !(await canAsk())) return askAfresh();
  const id = new Uint8Array(Base64.toUint8Array(known));
  const credential = await navigator.credentials.get({
    publicKey: {
      challenge: challenge(),
      allowCredentials: [{ type: 'public-key', id, transports: ['internal'] }],
      userVerification: 'required',
    },
  });
  return credential ? 'confirmed' : 'refused';
}

/** A page has no say in what a switcher shows. It is covered whenever it is out of view. */
export const deviceGuard: DeviceGuard = { ask, askAfresh, hideInSwitcher: () => Promise.resolve() };
