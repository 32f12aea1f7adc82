import { encode } from 'js-base64';
import type { Http, HttpRequest, HttpResponse } from '../../ports/http';
import type { DeliveryError, DeliveryErrorCode } from '../delivery-error';
import { encodedPath, pathSegments, secureAddress } from './http-address';
import { refusal, succeeded } from './http-answers';

export interface WebDavLogin {
  url: string;
  username: string;
  password: string;
  folder: string;
}

const SIZE_QUERY =
  '<?xml version="1.0" encoding="utf-8"?><propfind xmlns="DAV:"><prop><getcontentlength/></prop></propfind>';

const CODES: Record<number, DeliveryErrorCode> = {
  400: 'name-refused',
  405: 'no-permission',
  409: 'no-such-folder',
  415: 'name-refused',
};

const davRefusal = (response: HttpResponse, code = CODES[response.status]): DeliveryError =>
  refusal('The WebDAV server', response, { code });

/** One folder on a WebDAV server (RFC 4918). */
export class WebDavFolder {
  constructor(
    private readonly login: WebDavLogin,
    private readonly send: Http['send'],
  ) {}

  /** The size is NaN for a folder. */
  async find(name: string): Promise<{ size: number } | null> {
    const headers = { Depth: '0', 'Content-Type': 'application/xml' };
    const response = await this.request('PROPFIND', this.urlOf(name), { headers, body: SIZE_QUERY });
    if (response.status === 404) return null;
    if (response.status === 207) return { size: Number(/getcontentlength[^<>]*>\s*(\d+)/.exec(response.text)?.[1]) };
    const notWebDav = succeeded(response) || response.status === 405 || response.status === 501;
    throw davRefusal(response, notWebDav ? 'no-such-folder' : undefined);
  }

  /** Makes the folder and those above it, up to the server's address, which must be there. */
  async make(): Promise<void> {
    if (await this.find('')) return;
    const names = pathSegments(this.login.folder);
    for (let depth = 1; depth <= names.length; depth++) {
      const url = `${secureAddress(this.login.url)}/${encodedPath(...names.slice(0, depth))}/`;
      const response = await this.request('MKCOL', url);
      // 405 means that it is there. Upper folders may be closed to the user, so only the last one must succeed.
      const passable = response.status === 405 || (response.status === 403 && depth < names.length);
      if (!succeeded(response) && !passable) throw davRefusal(response);
    }
  }

  async put(name: string, content: Pick<HttpRequest, 'headers' | 'body' | 'onProgress'>): Promise<void> {
    const response = await this.request('PUT', this.urlOf(name), content);
    if (!succeeded(response)) throw davRefusal(response);
  }

  /** False if the new name is taken. */
  async rename(from: string, to: string): Promise<boolean> {
    const headers = { Destination: this.urlOf(to), Overwrite: 'F' };
    const response = await this.request('MOVE', this.urlOf(from), { headers });
    // A 207 to a MOVE reports a failure.
    if (response.status === 412 || (succeeded(response) && response.status !== 207)) return response.status !== 412;
    throw davRefusal(response);
  }

  /** False if it was not there. */
  async remove(name: string): Promise<boolean> {
    const response = await this.request('DELETE', this.urlOf(name));
    if (!succeeded(response) && response.status !== 404) throw davRefusal(response);
    return response.status !== 404;
  }

  /** The folder's own address ends in a slash, without which servers redirect. */
  private urlOf(name: string): string {
    const folder = encodedPath(this.login.folder);
    return `${secureAddress(this.login.url)}/${folder && `${folder}/`}${encodeURIComponent(name)}`;
  }

  private request(method: HttpRequest['method'], url: string, rest: Partial<HttpRequest> = {}): Promise<HttpResponse> {
    const Authorization = `Basic ${encode(`${this.login.username}:${this.login.password}`)}`;
    return this.send({ ...rest, method, url, headers: { ...rest.headers, Authorization } });
  }
}
