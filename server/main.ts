#!/usr/bin/env node
import { Command } from 'commander';
import { serveByDefault } from './app/command';

const program = new Command('voice-dictation-recorder')
  .description('Serves the dictation recorder to the browser on this computer.')
  .enablePositionalOptions();

serveByDefault(program, new URL('../dist/web', import.meta.url));

void program.parseAsync();
