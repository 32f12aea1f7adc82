import { afterAll, describe, expect, test, vi } from 'vitest';
import { openEngine } from '@/core/engine';
import { contracts } from '@/core/ports/contracts';
import { createDeliveryPorts as nodeDeliveryPorts } from '@/platform/node/delivery';
import { createDatabaseFile } from '@/platform/phone/database';
import { createPhonePlatform } from '@/platform/phone/platform';
import { system } from './fakes/audio-api';
import { Paths } from './fakes/file-system';

vi.mock('expo-file-system', () => import('./fakes/file-system'));
vi.mock('expo-sqlite', () => import('./fakes/sqlite'));
vi.mock('react-native-audio-api', () => import('./fakes/audio-api'));
vi.mock('react-native-quick-crypto', () => import('node:crypto'));
vi.mock('@/platform/phone/delivery', () => ({ createDeliveryPorts: () => nodeDeliveryPorts() }));
vi.mock('@/platform/phone/shell', () => ({ shell: {} }));
vi.stubGlobal('requestIdleCallback', (run) => setImmediate(run));

afterAll(() => Paths.document.delete());

const ports = { ...createPhonePlatform(), database: createDatabaseFile('scratch.db') };

describe.each(Object.entries(contracts))("the phone's %s", (_, contract) => {
  test.each(Object.entries(contract))('%s', (_, check) => expect(check(ports)).resolves.toBeUndefined());
});

test('a call saves the take, gives the audio back and resumes nothing', async () => {
  const engine = await openEngine(createPhonePlatform());
  const editor = await engine.editors.open((await engine.dictations.create('Letter')).id);
  await editor.transport.record();
  await expect.poll(() => engine.recorder.state.getState().frames, { timeout: 20_000 }).toBeGreaterThan(10);
  expect(system.observed).toBe(true);

  system.emit('interruption', { type: 'began' });
  await expect.poll(() => engine.recorder.state.getState().status, { timeout: 20_000 }).toBe('idle');
  system.emit('interruption', { type: 'ended', shouldResume: true });

  expect(editor.state.getState().frames).toBeGreaterThan(10);
  expect(engine.notices.state.getState().notices).toMatchObject([{ kind: 'take-ended', reason: 'interrupted' }]);
  expect(system).toMatchObject({ sessionActive: false, observed: false });
  await engine.close();
});

test('a refused permission is named', async () => {
  system.permission = 'Denied';
  await expect(ports.microphone.open({})).rejects.toMatchObject({ code: 'microphone-denied' });
});
