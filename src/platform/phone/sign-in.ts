import { makeRedirectUri } from 'expo-auth-session';
import { authSessionSignIn } from '../shared/auth-session';

export const signIn = authSessionSignIn(() => makeRedirectUri({ path: 'oauth' }));
