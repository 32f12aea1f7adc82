import { DeliveryError } from '@/core/delivery/delivery-error';
import type { SignIn } from '@/core/ports/sign-in';

/** Node has no window to sign in with; the headless command is given a refresh token instead. */
export const signIn: SignIn = {
  redirectUri: () => null,
  authorize: () => Promise.reject(new DeliveryError('not-available-here', 'Signing in needs a browser')),
};
