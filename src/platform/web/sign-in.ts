import { authSessionSignIn } from '../shared/auth-session';

/** The provider returns to a page of its own (`public/oauth.html`), so that the pop-up starts no second app. */
export const signIn = authSessionSignIn(() => `${location.origin}/oauth.html`);
