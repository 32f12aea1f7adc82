import { ensure, ensureEqual } from '@/core/ports/contracts/contract';
import { ensureBecomes, ensureFails, newFile, patternOf, type StagedContract } from './stage';

const HEADING = { recipients: ['anna+post@example.org', 'ben@müller.example'], subject: 'Öz & Söhne: 100% #1?cc=x' };

export const mailContract: StagedContract = {
  async 'hands over the recipients, the subject and each file'(ports, stage) {
    const attachments = [
      { ...(await newFile(ports)), name: 'Brief Müller.m4a' },
      { ...(await newFile(ports, patternOf(90))), name: 'Brief Müller.txt', mimeType: 'text/plain' },
    ];
    const outcome = await ports.mail.compose({ ...HEADING, attachments });
    ensure(outcome === 'sent' || outcome === 'handed-over', `The mail was ${outcome}`);
    for (const { path } of attachments) await ports.files.remove(path);
    ensureEqual(await stage.lastMail(), HEADING);
    for (const { name, md5 } of attachments) {
      await ensureBecomes(ports, async () => (await stage.receivedFiles())[name], md5);
    }
  },

  async 'names a missing account'({ mail }, stage) {
    await stage.removesMailAccount();
    await ensureFails(mail.compose({ ...HEADING, attachments: [] }), 'DeliveryError', 'no-mail-account');
  },
};
