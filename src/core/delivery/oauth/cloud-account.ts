import type { Clock } from '../../ports/clock';
import type { Http, HttpRequest } from '../../ports/http';
import type { SignIn } from '../../ports/sign-in';
import { DeliveryError } from '../delivery-error';
import type { CloudService } from './cloud-service';
import { requestTokens, type Tokens } from './token-endpoint';

export interface CloudAccountOptions {
  service: CloudService;
  clientId: string;
  http: Http;
  clock: Pick<Clock, 'now'>;
  /** The only token that is stored. Null means signed out. */
  refreshToken: { load(): Promise<string | null>; save(token: string | null): Promise<void> };
}

/** One user at one provider. Keep one for each preset: it holds the access token. */
export interface CloudAccount {
  readonly service: CloudService;
  readonly http: Http;
  /** False if the user backs out. */
  signIn(page: SignIn): Promise<boolean>;
  /** Forgets the tokens, offline too, and revokes them where the provider can. */
  signOut(): Promise<void>;
  /** Sends with the access token. After a 401 it refreshes and repeats the request, once. */
  send: Http['send'];
}

/** A token this close to its end would expire under an upload. */
const EXPIRY_MARGIN_MS = 5 * 60_000;

export function createCloudAccount({
  service,
  clientId,
  http,
  clock,
  refreshToken,
}: CloudAccountOptions): CloudAccount {
  /** Replaced at each sign-in and sign-out, so that a refresh under way cannot undo them. */
  let session: { access?: { token: string; goodUntil: number }; refreshing?: Promise<string> } = {};

  const grant = (form: Record<string, string>) => requestTokens(http, service, { ...form, client_id: clientId });
  const refreshGrant = (token: string) => grant({ grant_type: 'refresh_token', refresh_token: token });
  const signedOut = () => new DeliveryError('sign-in-needed', `Not signed in to ${service.name}`);
  const sendWith = (token: string, request: HttpRequest) =>
    http.send({ ...request, headers: { ...request.headers, Authorization: `Bearer ${token}` } });

  async function keep(tokens: Tokens): Promise<string> {
    const goodUntil = clock.now() + tokens.expires_in * 1000 - EXPIRY_MARGIN_MS;
    const own = session;
    if (tokens.refresh_token) await refreshToken.save(tokens.refresh_token);
    own.access = { token: tokens.access_token, goodUntil };
    return tokens.access_token;
  }

  async function refresh(): Promise<string> {
    const own = session;
    const stored = await refreshToken.load();
    if (!stored) throw signedOut();
    const tokens = await refreshGrant(stored);
    return own === session ? keep(tokens) : accessToken();
  }

  async function accessToken(refused?: string): Promise<string> {
    const own = session;
    if (own.access && own.access.token !== refused && clock.now() < own.access.goodUntil) return own.access.token;
    return (own.refreshing ??= refresh().finally(() => (own.refreshing = undefined)));
  }

  async function revoke(url: string, stored: string): Promise<void> {
    const { access_token } = await refreshGrant(stored);
    await sendWith(access_token, {
      method: 'POST',
      url,
      headers: { 'Content-Type': 'application/json' },
      body: 'null',
    });
  }

  return {
    service,
    http,
    async signIn(page) {
      const { authorizeUrl: endpoint, scopes, authorizeParams: extraParams } = service;
      const answer = await page.authorize({ endpoint, clientId, scopes, extraParams });
      if (!answer) return false;
      const { code, codeVerifier: code_verifier, redirectUri: redirect_uri } = answer;
      const tokens = await grant({ grant_type: 'authorization_code', code, code_verifier, redirect_uri });
      if (!tokens.refresh_token) throw new DeliveryError('sign-in-needed', `${service.name} gave no lasting access`);
      session = {};
      await keep(tokens);
      return true;
    },
    async signOut() {
      const stored = await refreshToken.load();
      session = {};
      await refreshToken.save(null);
      // Signing out must work offline, and the token is gone from the device either way.
      if (stored && service.revokeUrl) await revoke(service.revokeUrl, stored).catch(() => {});
    },
    async send(request) {
      const token = await accessToken();
      const response = await sendWith(token, request);
      return response.status === 401 ? sendWith(await accessToken(token), request) : response;
    },
  };
}
