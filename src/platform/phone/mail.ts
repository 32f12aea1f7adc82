import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import { Platform } from 'react-native';
import { DeliveryError } from '@/core/delivery/delivery-error';
import type { Mail } from '@/core/ports/delivery';
import { namedCopy } from './shell';

export const mail: Mail = {
  attaches: true,
  async compose({ recipients, subject, attachments }) {
    if (!(await isAvailableAsync())) throw new DeliveryError('no-mail-account', 'No mail account is set up');
    const copies = await Promise.all(attachments.map(namedCopy));
    const { status } = await composeAsync({ recipients, subject, attachments: copies.map(({ uri }) => uri) });
    // Android answers "sent" whatever the user did.
    if (Platform.OS !== 'ios') return 'handed-over';
    if (status === MailComposerStatus.CANCELLED) return 'cancelled';
    return status === MailComposerStatus.SENT ? 'sent' : 'handed-over';
  },
};
