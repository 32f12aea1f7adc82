import { z } from 'zod';
import { fillPattern } from '../pattern';
import type { HandOverKind } from './kind';
import { pattern, refuse, text } from './rules';

const ADDRESS = /^[^\s@<>()[\]\\:"]+@([\p{L}\d-]+\.)+[\p{L}\d-]{2,}$/u;

/** Takes lists as mail programs copy them, such as `"Müller, Anna" <a@x.de>; b@x.de`. Null if one is no address. */
function addressesIn(typed: string): string[] | null {
  const words = typed.replace(/"[^"]*"(?=\s*<)|"|mailto:/gi, '').match(/<[^<>]*>|[^\s,;<]+|[<;]/g) ?? [];
  const addresses: string[] = [];
  let inName = false;
  for (const word of words) {
    const isBracketed = word.startsWith('<');
    const isName = !isBracketed && word !== ';' && !word.includes('@');
    if (inName && !isName && !isBracketed) return null;
    inName = isName;
    if (!isName && word !== ';') addresses.push(word.replace(/^<\s*|\s*>$|^'|'$/g, ''));
  }
  if (inName || !addresses.every((address) => ADDRESS.test(address))) return null;
  return [...new Set(addresses.map((address) => address.replace(/@.*/, (domain) => domain.toLowerCase())))];
}

const rules = z.object({
  recipients: text(2000).transform((typed, context) => addressesIn(typed) ?? refuse(context, 'invalid-recipient')),
  subject: pattern,
});

export const email: HandOverKind<z.output<typeof rules>> = {
  fields: () => ['recipients', 'subject'],
  rules: () => rules,
  isLocal: () => true,
  describe: ({ recipients }) => recipients.join(', '),
  handOver: ({ recipients, subject }, { files, facts }, { mail }) =>
    mail.compose({ recipients, subject: fillPattern(subject, facts), attachments: files }),
};
