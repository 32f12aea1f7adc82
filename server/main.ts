#!/usr/bin/env node
import { Command } from 'commander';
import { serveByDefault } from './app/command';
import { bucketCommand } from './bucket/command';

const program = new Command('voice-dictation-recorder')
  .description('Serves the dictation recorder to the browser on this computer.')
  .enablePositionalOptions();

serveByDefault(program, new URL('../dist/web', import.meta.url));
program.addCommand(bucketCommand());

void program.parseAsync();
