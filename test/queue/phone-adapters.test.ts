import { expect, test, vi } from 'vitest';
import { iCloud } from '@/platform/phone/icloud';
import { mail } from '@/platform/phone/mail';
import { network } from '@/platform/phone/network';

const system = vi.hoisted(() => ({ OS: 'ios', hasAccount: true, status: 'sent', drafts: [], copies: [], emit: null }));

vi.mock('react-native', () => ({ Platform: system }));
vi.mock('@/platform/phone/shell', () => ({ namedCopy: async ({ name }) => ({ uri: `file:///shared/${name}` }) }));
vi.mock('@/platform/phone/files', () => ({ fileAt: (path) => ({ uri: `file:///My%20App/${path}` }) }));
vi.mock('expo-mail-composer', () => ({
  MailComposerStatus: { SENT: 'sent', CANCELLED: 'cancelled' },
  isAvailableAsync: async () => system.hasAccount,
  composeAsync: async (draft) => (system.drafts.push(draft), { status: system.status }),
}));
vi.mock('expo-network', () => ({ addNetworkStateListener: (listener) => void (system.emit = listener) }));
vi.mock('react-native-cloud-storage', () => ({
  CloudStorageScope: { Documents: 'documents' },
  CloudStorage: {
    isCloudAvailable: async () => system.hasAccount,
    exists: async (path) => ['In/Here.m4a', 'In/.Away.m4a.icloud'].includes(path),
    stat: async () => ({ size: 7 }),
    uploadFile: async (...call) => void system.copies.push(call),
  },
}));

const draft = { recipients: ['a@example.org'], subject: 'Letter', attachments: [{ name: 'Letter.m4a' }] } as never;

test.each([
  ['ios', 'sent', 'sent'],
  ['ios', 'saved', 'handed-over'],
  ['ios', 'cancelled', 'cancelled'],
  ['android', 'sent', 'handed-over'],
])('on %s, a composer that answers %s gives %s', async (OS, status, outcome) => {
  Object.assign(system, { OS, status, hasAccount: true });
  expect(await mail.compose(draft)).toBe(outcome);
  expect(system.drafts.at(-1)).toEqual({ ...(draft as object), attachments: ['file:///shared/Letter.m4a'] });
});

test('a missing mail or iCloud account is named', async () => {
  system.hasAccount = false;
  await expect(mail.compose(draft)).rejects.toMatchObject({ code: 'no-mail-account' });
  await expect(iCloud.sizeOf('Letter.m4a')).rejects.toMatchObject({ code: 'sign-in-needed' });
});

test('iCloud Drive counts a file that is not downloaded as there, and is given a plain path', async () => {
  system.hasAccount = true;
  expect(await Promise.all(['Here', 'Away', 'Free'].map((name) => iCloud.sizeOf(`In/${name}.m4a`)))).toEqual([
    7,
    NaN,
    null,
  ]);
  await iCloud.copyIn('outbox/1.m4a', 'In/Free.m4a', 'audio/mp4');
  expect(system.copies).toEqual([['In/Free.m4a', '/My App/outbox/1.m4a', { mimeType: 'audio/mp4' }, 'documents']]);
});

test('a network without the internet counts, and a repeated event does not', () => {
  const seen = [];
  network.onChange((online) => seen.push(online));
  for (const type of ['WIFI', 'WIFI', 'CELLULAR', 'NONE']) {
    system.emit({ type, isConnected: type !== 'NONE', isInternetReachable: false });
  }
  expect(seen).toEqual([true, true, false]);
});
