import { z } from 'zod';
import type { Http, HttpRequest, HttpResponse } from '../../ports/http';
import type { DeliveryError, DeliveryErrorCode } from '../delivery-error';
import { encodedPath, pathSegments } from './http-address';
import { bodyOf, refusal, resultOf, succeeded } from './http-answers';

export const itemShape = z.object({
  id: z.string(),
  name: z.string(),
  size: z.number(),
  file: z.object({ hashes: z.object({ quickXorHash: z.string().optional() }).optional() }).optional(),
});
export type DriveItem = z.infer<typeof itemShape>;

/** Without it, Graph replaces a file of the same name. */
const CONFLICT_BEHAVIOR = '@microsoft.graph.conflictBehavior';

const CODES: Record<string, DeliveryErrorCode> = {
  quotaLimitReached: 'target-full',
  activityLimitReached: 'server-busy',
  invalidRequest: 'name-refused',
};

export function graphRefusal(response: HttpResponse): DeliveryError {
  const reason = bodyOf(response, z.object({ error: z.object({ code: z.string() }) }))?.error.code;
  return refusal('OneDrive', response, { reason, code: CODES[reason ?? ''] });
}

/** One folder of the user's drive. Calls that take a new name resolve with null if it is taken. */
export class DriveFolder {
  constructor(
    private readonly apiUrl: string,
    private readonly path: string,
    private readonly send: Http['send'],
  ) {}

  async find(name: string): Promise<DriveItem | null> {
    const response = await this.send({ method: 'GET', url: this.urlOf(this.path, name) });
    return response.status === 404 ? null : resultOf(response, itemShape, graphRefusal);
  }

  async put(name: string, content: Pick<HttpRequest, 'headers' | 'body' | 'onProgress'>): Promise<DriveItem | null> {
    const url = `${this.urlOf(this.path, name)}/content?${CONFLICT_BEHAVIOR}=fail`;
    return unlessTaken(await this.send({ method: 'PUT', url, ...content }), itemShape);
  }

  async rename({ id }: DriveItem, name: string): Promise<DriveItem | null> {
    const url = `${this.apiUrl}/me/drive/items/${encodeURIComponent(id)}?${CONFLICT_BEHAVIOR}=fail`;
    return unlessTaken(await this.sendJson('PATCH', url, { name }), itemShape);
  }

  async remove(name: string): Promise<void> {
    const response = await this.send({ method: 'DELETE', url: this.urlOf(this.path, name) });
    if (!succeeded(response) && response.status !== 404) throw graphRefusal(response);
  }

  /** Resolves with the address that takes the parts. */
  async startSession(name: string): Promise<string | null> {
    const url = `${this.urlOf(this.path, name)}/createUploadSession`;
    const start = () => this.sendJson('POST', url, { item: { [CONFLICT_BEHAVIOR]: 'fail' } });
    let response = await start();
    // Unlike a plain upload, a session may need its folder to be there.
    if (response.status === 404) response = await this.make().then(start);
    return unlessTaken(response, z.object({ uploadUrl: z.string() }))?.uploadUrl ?? null;
  }

  private async make(): Promise<void> {
    const names = pathSegments(this.path);
    for (const [depth, name] of names.entries()) {
      const url = `${this.urlOf(...names.slice(0, depth))}/children`;
      unlessTaken(await this.sendJson('POST', url, { name, folder: {}, [CONFLICT_BEHAVIOR]: 'fail' }), z.object({}));
    }
  }

  private urlOf(...paths: string[]): string {
    const path = encodedPath(...paths);
    return `${this.apiUrl}/me/drive/root${path && `:/${path}:`}`;
  }

  private sendJson(method: HttpRequest['method'], url: string, body: object): Promise<HttpResponse> {
    return this.send({ method, url, headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) });
  }
}

const unlessTaken = <T>(response: HttpResponse, shape: z.ZodType<T>): T | null =>
  response.status === 409 ? null : resultOf(response, shape, graphRefusal);
