import { AuthRequest } from 'expo-auth-session';
import { DeliveryError } from '@/core/delivery/delivery-error';
import { messageOf } from '@/core/errors';
import type { SignIn } from '@/core/ports/sign-in';

/** expo-auth-session makes the PKCE pair and the state, opens the page and checks the state that comes back. */
export function authSessionSignIn(redirectUri: () => string): SignIn {
  return {
    redirectUri,
    async authorize({ endpoint, ...config }) {
      const request = new AuthRequest({ ...config, redirectUri: redirectUri() });
      const result = await request.promptAsync({ authorizationEndpoint: endpoint }).catch((error: unknown) => {
        throw new DeliveryError('sign-in-needed', messageOf(error));
      });
      if (result.type === 'error' && result.error?.code !== 'access_denied') {
        throw new DeliveryError('sign-in-needed', `The sign-in page answered ${result.error?.code}`);
      }
      if (result.type !== 'success' || !result.params.code || !request.codeVerifier) return null;
      return { code: result.params.code, codeVerifier: request.codeVerifier, redirectUri: request.redirectUri };
    },
  };
}
