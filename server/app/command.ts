import { createAdaptorServer } from '@hono/node-server';
import { InvalidArgumentError, Option, type Command } from 'commander';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import open from 'open';
import { createApp } from './app';

/** Fixed, because a browser keeps a separate library for each port. */
const DEFAULT_PORT = 4410;

export function parsePort(text: string): number {
  if (!/^\d+$/.test(text.trim()) || Number(text) > 65535) throw new InvalidArgumentError('Use a number up to 65535.');
  return Number(text);
}

function describeFailure(error: NodeJS.ErrnoException, port: number): string {
  if (error.code !== 'EADDRINUSE') return `Cannot serve on port ${port}: ${error.message}`;
  return [
    `Port ${port} is taken. If the app is already running, it is at http://localhost:${port}/`,
    'Otherwise stop the other program, or set PORT. The browser keeps a separate library for each port.',
  ].join('\n');
}

/** Makes serving the app in `root` what `program` does when no subcommand is named. */
export function serveByDefault(program: Command, root: URL): void {
  program
    .addOption(
      new Option('--port <port>', 'the port on this computer').env('PORT').default(DEFAULT_PORT).argParser(parsePort),
    )
    .option('--no-open', 'do not open the browser')
    .action(async (options: { port: number; open: boolean }) => {
      const server = createAdaptorServer(createApp(fileURLToPath(root))).listen(options.port, '127.0.0.1');
      await once(server, 'listening').catch((error) => program.error(describeFailure(error, options.port)));
      const url = `http://localhost:${(server.address() as AddressInfo).port}/`;
      console.log(`Voice Dictation Recorder is at ${url}\nPress Ctrl+C to stop it.`);
      if (!options.open || process.env.CI) return;
      await open(url).catch(() => console.log('No browser could be started. Open the address yourself.'));
    });
}
