import { type Context, Hono } from 'hono';
import { cors } from 'hono/cors';
import { html } from 'hono/html';
import { HTTPException } from 'hono/http-exception';
import { createHash, randomUUID } from 'node:crypto';
import { serveOnLoopback } from './web-server';

export const CLIENT_ID = 'stand-in-client';

interface OAuthRules {
  authorizePath: string;
  tokenPath: string;
  /** Whether a sign-in asked for a refresh token in the provider's way. */
  asksForOffline(query: Record<string, string>): boolean;
  /** Microsoft gives a new refresh token at each refresh, and leaves the old one to expire. */
  rotates: boolean;
  scopes: string[];
}

/** Ends the request with this answer. */
export function answer(status: number, body: object | string, headers = {}): never {
  const init = { status, headers };
  throw new HTTPException(400, {
    res: typeof body === 'string' ? new Response(body, init) : Response.json(body, init),
  });
}

/** What the stand-ins for Dropbox and OneDrive share: OAuth for public clients, a tree of files, and mishaps. */
export class CloudProvider {
  readonly app = new Hono();
  /** Method and path of each request, and the size of its body. */
  readonly requests: { line: string; bytes: number }[] = [];
  /** By lower-case path, such as `/a/b.m4a`. A folder has no bytes. */
  readonly entries = new Map<string, { id: string; path: string; name: string; bytes?: Buffer }>();
  freeBytes = Infinity;
  /** Changes what is stored, as a fault on the way would. */
  damage = (bytes: Buffer) => bytes;
  private readonly refreshTokens = new Map<string, string[]>();
  private readonly accessTokens = new Map<string, { refreshToken: string; scopes: string[] }>();
  private readonly codes = new Map<string, Record<string, string>>();
  private readonly hooks: { line: RegExp; run(): unknown }[] = [];

  constructor(private readonly rules: OAuthRules) {
    this.app.onError((error, c) => (error instanceof HTTPException ? error.res! : c.text(String(error), 500)));
    this.app.use(cors({ exposeHeaders: ['Retry-After'] }), async (c, next) => {
      const line = `${c.req.method} ${c.req.path}`;
      this.requests.push({ line, bytes: (await c.req.arrayBuffer()).byteLength });
      const due = this.hooks.findIndex((hook) => hook.line.test(line));
      if (due >= 0) await this.hooks.splice(due, 1)[0].run();
      await next();
    });
    this.app.get(rules.authorizePath, (c) => this.consentPage(c));
    this.app.post(rules.tokenPath, (c) => this.issueTokens(c));
  }

  async listen() {
    return Object.assign(this, await serveOnLoopback(this.app));
  }

  /** Runs once, when the next request like `line` has arrived. It may `answer` in the provider's place. */
  before(line: RegExp, run: () => unknown): void {
    this.hooks.push({ line, run });
  }

  /** A refresh token, as if a user had signed in. */
  signedIn(scopes = this.rules.scopes): string {
    const token = `refresh-${randomUUID()}`;
    this.refreshTokens.set(token, scopes);
    return token;
  }

  expireAccessTokens(): void {
    this.accessTokens.clear();
  }

  /** Ends a refresh token, and says whether it was in force. */
  revoke(refreshToken: string): boolean {
    return this.refreshTokens.delete(refreshToken);
  }

  grantOf(c: Context) {
    return this.accessTokens.get(c.req.header('Authorization')?.replace(/^Bearer /, '') ?? '');
  }

  find(path: string) {
    return this.entries.get(path.toLowerCase());
  }

  /** Makes the folders above it too. */
  store(path: string, bytes?: Buffer) {
    const cut = path.lastIndexOf('/');
    if (cut > 0 && !this.find(path.slice(0, cut))) this.store(path.slice(0, cut));
    const entry = { id: randomUUID(), path, name: path.slice(cut + 1), bytes };
    this.entries.set(path.toLowerCase(), entry);
    return entry;
  }

  /** The files directly in a folder. */
  async files(folder = ''): Promise<Record<string, Buffer>> {
    const inside = [...this.entries.values()].filter(
      ({ path, name, bytes }) => bytes && path === `${folder && `/${folder}`}/${name}`,
    );
    return Object.fromEntries(inside.map(({ name, bytes }) => [name, bytes!]));
  }

  private consentPage(c: Context) {
    const query = c.req.query();
    const scopes = query.scope?.split(' ') ?? [];
    if (query.client_id !== CLIENT_ID) answer(400, 'Unknown client');
    if (query.response_type !== 'code' || !query.redirect_uri) answer(400, 'Not the code flow');
    if (query.code_challenge_method !== 'S256' || query.code_challenge?.length !== 43) answer(400, 'PKCE is required');
    if (!scopes.length || scopes.some((scope) => !this.rules.scopes.includes(scope))) answer(400, 'Unknown scope');
    const code = randomUUID();
    this.codes.set(code, query);
    const back = (result: object) => `${query.redirect_uri}?${new URLSearchParams({ ...result, state: query.state })}`;
    return c.html(html`<a href="${back({ code })}">Allow</a> <a href="${back({ error: 'access_denied' })}">Deny</a>`);
  }

  private async issueTokens(c: Context) {
    const isForm = c.req.header('Content-Type')?.startsWith('application/x-www-form-urlencoded');
    const form = Object.fromEntries(new URLSearchParams(await c.req.text()));
    if (!isForm || form.client_secret) answer(400, { error: 'invalid_request' });
    if (form.client_id !== CLIENT_ID) answer(400, { error: 'invalid_client' });
    const { scopes, renewed } = form.grant_type === 'refresh_token' ? this.redeemRefresh(form) : this.redeemCode(form);
    const access_token = `access-${randomUUID()}`;
    this.accessTokens.set(access_token, { refreshToken: renewed ?? form.refresh_token, scopes });
    return c.json({ access_token, token_type: 'bearer', expires_in: 3600, refresh_token: renewed });
  }

  private redeemRefresh({ refresh_token }: Record<string, string>) {
    const scopes = this.refreshTokens.get(refresh_token) ?? answer(400, { error: 'invalid_grant' });
    return { scopes, renewed: this.rules.rotates ? this.signedIn(scopes) : undefined };
  }

  private redeemCode({ grant_type, code, code_verifier = '', redirect_uri }: Record<string, string>) {
    if (grant_type !== 'authorization_code') answer(400, { error: 'unsupported_grant_type' });
    const asked = this.codes.get(code);
    this.codes.delete(code);
    const challenge = createHash('sha256').update(code_verifier).digest('base64url');
    const proven = /^[\w.~-]{43,128}$/.test(code_verifier) && asked?.code_challenge === challenge;
    if (!proven || asked.redirect_uri !== redirect_uri) answer(400, { error: 'invalid_grant' });
    const scopes = asked.scope.split(' ');
    return { scopes, renewed: this.rules.asksForOffline(asked) ? this.signedIn(scopes) : undefined };
  }
}
