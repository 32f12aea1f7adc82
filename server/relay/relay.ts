import { getConnInfo } from '@hono/node-server/conninfo';
import { type Context, Hono, type MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { isLoopbackHost, RELAY_GREETING } from '@/platform/shared/relay-protocol';
import { callSchema, perform } from './calls';
import { Job } from './job';

const MAX_BODY_BYTES = 1024 * 1024;

/** The relay opens sockets on request, so it serves no other machine and no other site. */
const ownPageOnly: MiddlewareHandler = async (c, next) => {
  const { hostname, origin } = new URL(c.req.url);
  const fromThisMachine = /^(::1$|(::ffff:)?127\.)/.test(getConnInfo(c).remote.address ?? '');
  const isOwnPage = fromThisMachine && isLoopbackHost(hostname) && c.req.header('origin') === origin;
  return isOwnPage ? next() : c.text('The relay serves only the page of its own server.', 403);
};

/** FTP and SFTP for the browser app, which has no sockets. Mount it at `RELAY_PATH`. */
export function createRelay(): Hono {
  const jobs = new Map<string, Job>();

  async function nextStep(c: Context, job: Job, answer: Uint8Array) {
    const cancel = () => job.cancel();
    c.req.raw.signal.addEventListener('abort', cancel);
    const step = await job.step(answer);
    c.req.raw.signal.removeEventListener('abort', cancel);
    return c.json(step);
  }

  return new Hono()
    .use(ownPageOnly, bodyLimit({ maxSize: MAX_BODY_BYTES }))
    .post('/greeting', (c) => c.text(RELAY_GREETING))
    .post('/jobs', async (c) => {
      const call = callSchema.safeParse(await c.req.json().catch(() => null));
      if (!call.success) return c.text('Not a valid call.', 400);
      const job: Job = new Job(() => jobs.delete(job.id));
      jobs.set(job.id, job);
      job.start(perform(call.data, job));
      return nextStep(c, job, new Uint8Array());
    })
    .post('/jobs/:id', async (c) => {
      const job = jobs.get(c.req.param('id'));
      return job ? nextStep(c, job, new Uint8Array(await c.req.arrayBuffer())) : c.text('No such job.', 404);
    })
    .post('/jobs/:id/cancel', (c) => {
      jobs.get(c.req.param('id'))?.cancel();
      return c.body(null, 204);
    });
}
