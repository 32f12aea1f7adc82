import { ensure, ensureEqual } from '@/core/ports/contracts/contract';
import { ensureFails, type Stage, type StagedContract } from './stage';

/** The provider's page ends as `outcome` says. The code that it gives is the query that it was asked with. */
const requestFor = async (stage: Stage, outcome: string) => ({
  endpoint: `${(await stage.addresses()).web}/authorize`,
  clientId: 'client',
  scopes: ['files.write', 'offline_access'],
  extraParams: { outcome },
});

export const signInContract: StagedContract = {
  async 'with a window, gives the code and the verifier that proves it'({ signIn, http }, stage) {
    const { code, codeVerifier, redirectUri } = (await signIn.authorize(await requestFor(stage, 'code')))!;
    const asked = JSON.parse(code);
    ensureEqual([asked.response_type, asked.client_id, asked.scope], ['code', 'client', 'files.write offline_access']);
    ensureEqual([asked.redirect_uri, redirectUri], [signIn.redirectUri(), signIn.redirectUri()]);
    ensure(/^[\w.~-]{43,128}$/.test(codeVerifier), 'RFC 7636 allows no such verifier');
    const hash = btoa(String.fromCharCode(...(await http.sha256(new TextEncoder().encode(codeVerifier)))));
    const challenge = hash.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
    ensureEqual([asked.code_challenge_method, asked.code_challenge], ['S256', challenge]);
  },

  async 'with a window, tells a user who says no from a provider who refuses'({ signIn }, stage) {
    ensureEqual(await signIn.authorize(await requestFor(stage, 'access_denied')), null);
    await ensureFails(signIn.authorize(await requestFor(stage, 'invalid_scope')), 'DeliveryError', 'sign-in-needed');
  },

  async 'with a window, takes no code that answers another request'({ signIn }, stage) {
    // A page ignores such an answer, until the user closes the window.
    const outcome = await signIn.authorize(await requestFor(stage, 'other-state')).catch((error) => error.code);
    ensure(outcome === null || outcome === 'sign-in-needed', `Found ${JSON.stringify(outcome)}`);
  },

  async 'without a window, has no address and refuses'({ signIn }, stage) {
    ensureEqual(signIn.redirectUri(), null);
    await ensureFails(signIn.authorize(await requestFor(stage, 'code')), 'DeliveryError', 'not-available-here');
  },
};
