import { z } from 'zod';
import type { Http, HttpResponse } from '../../ports/http';
import { bodyOf, refusal, resultOf } from '../targets/http-answers';
import type { CloudService } from './cloud-service';

const tokensShape = z.object({
  access_token: z.string().min(1),
  expires_in: z.coerce.number().default(3600),
  refresh_token: z.string().min(1).optional(),
});

export type Tokens = z.infer<typeof tokensShape>;

/** Trades a code or a refresh token for tokens, as a public client: with no client secret. */
export async function requestTokens(http: Http, service: CloudService, form: Record<string, string>): Promise<Tokens> {
  const response = await http.send({
    method: 'POST',
    url: service.tokenUrl,
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams(form).toString(),
  });
  return resultOf(response, tokensShape, () => tokenRefusal(service, response));
}

function tokenRefusal(service: CloudService, response: HttpResponse): Error {
  const reason = bodyOf(response, z.object({ error: z.string() }))?.error;
  const refused = response.status === 400 && reason !== undefined && reason !== 'temporarily_unavailable';
  return refusal(service.name, response, { reason, code: refused ? 'sign-in-needed' : undefined });
}
