import { z } from 'zod';
import { INVISIBLE } from '../../library/names';
import { patternProblem } from '../pattern';
import type { Problem } from '../presets/preset';
import { parseHttpAddress } from '../targets/http-address';

const FIELD_LIMIT = 500;
const QUOTED = /^["'„“”‚‘](.*)["'“”‘’]$/;
/** A Windows share or variable. No server knows it, and each would make a new folder of it that nobody looks into. */
const WINDOWS_PATH = /^["'„“]?(\\\\|%\w+%)/;

/** A rule's message is a code, and this checks it. */
export const problem = (code: Problem): string => code;

export function refuse(context: z.RefinementCtx, code: Problem, field?: string): never {
  context.addIssue({ code: 'custom', message: code, path: field ? [field] : [] });
  return z.NEVER;
}

/** Without what pasting brings along. */
export const text = (limit = FIELD_LIMIT) =>
  z
    .string()
    .max(limit, { error: problem('too-long'), abort: true })
    .overwrite((typed) => typed.normalize('NFC').replace(INVISIBLE, '').trim());

export const required = (limit?: number) => text(limit).min(1, problem('required'));

export const pattern = text().superRefine((typed, context) => {
  const found = patternProblem(typed);
  if (found) refuse(context, found);
});

export const username = text().regex(/^\P{Cc}*$/u, problem('invalid-username'));

/** With `/` between the names and none at the end. Null if it cannot be a folder. */
export function cleanFolder(typed: string): string | null {
  const path = typed.replace(QUOTED, '$1').replace(/\\/g, '/');
  const names = path
    .split('/')
    .map((name) => name.trim())
    .filter((name) => name && name !== '.');
  if (/\p{Cc}|:\/\//u.test(path) || names.includes('..')) return null;
  // A Windows server has its drives under the root.
  return (/^(\/|[a-z]:(\/|$))/i.test(path) ? '/' : '') + names.join('/');
}

/** On a file server, where a leading `/` means the root and not the home folder. */
export const serverFolder = text().transform((typed, context) =>
  WINDOWS_PATH.test(typed)
    ? refuse(context, 'path-on-computer')
    : (cleanFolder(typed) ?? refuse(context, 'invalid-folder')),
);

/** In a drive or bucket, which offices mirror to Windows disks. */
export const driveFolder = serverFolder
  .transform((folder) => folder.replace(/^\//, ''))
  .refine((folder) => !/^([a-z]:|~)(\/|$)/i.test(folder), { error: problem('path-on-computer'), abort: true })
  .refine((folder) => !/[:*?"<>|]|\.(\/|$)/.test(folder), problem('invalid-folder'));

/** Null for an empty field. */
export const webAddress = text(2000).transform((typed, context) => {
  if (!typed) return null;
  if (/^(\w+:\/\/)?[^/:]*:[^/]+@/.test(typed)) return refuse(context, 'password-in-address');
  const address = parseHttpAddress(typed);
  return 'problem' in address
    ? refuse(context, address.problem)
    : { url: address.url, username: address.username?.trim() };
});

/** Runs beside other problems too, so that an empty form names all that it lacks at once. */
export const hasUsername = <Address extends string>(address: Address) =>
  z.refine<{ username: string } & Record<Address, { username?: string } | null>>(
    (typed) => !!(typed.username || typed[address]?.username),
    { error: problem('required'), path: ['username'], when: () => true },
  );

/** An address may carry what another field asks for. Where both are given, they must agree. */
export function agreed<Value>(context: z.RefinementCtx, field: string, typed?: Value, inAddress?: Value) {
  if (typed && inAddress && typed !== inAddress) refuse(context, 'differs-from-address', field);
  return typed || inAddress;
}
