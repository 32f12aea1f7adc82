import { startCommand } from '../../support/command';

export const startServer = (command = 'dist/command.mjs', env = {}) =>
  startCommand(process.execPath, [command, '--no-open'], { env });
