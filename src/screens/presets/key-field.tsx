import { strFromU8 } from 'fflate';
import KeyRound from 'lucide-react-native/icons/key-round';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { KeyError, type KeyErrorCode } from '@/core/ports/file-servers';
import { useMessages } from '@/i18n';
import { Banner, Button, Column, FieldError, IconButton, Row } from '@/ui';
import { attempt } from '../shared/attempt';
import { useEngine } from '../shared/engine';
import { fieldMessages, keyProblemWords } from './field-messages';
import { SecretField } from './secret-field';
import type { PresetEditor } from './use-editor';

/** Far more than any key. A recording that was picked by mistake is not read whole. */
const READ_LIMIT = 100_000;

interface KeyFile {
  name: string;
  text: string;
}

export function KeyField({ editor: { form, held } }: { editor: PresetEditor }) {
  const { shell } = useEngine().platform;
  const t = useMessages(fieldMessages);
  const problems = useMessages(keyProblemWords);
  const [locked, setLocked] = useState<KeyFile | null>(null);
  const [passphrase, setPassphrase] = useState('');
  const [problem, setProblem] = useState<KeyErrorCode | null>(null);
  const [busy, setBusy] = useState(false);

  async function open(file: KeyFile, typed = '') {
    setBusy(true);
    setProblem(null);
    try {
      await form.importKey(file.text, typed);
      setLocked(null);
      setPassphrase('');
    } catch (error) {
      if (!(error instanceof KeyError)) throw error;
      setLocked(error.code === 'passphrase-needed' || error.code === 'wrong-passphrase' ? file : null);
      if (error.code !== 'passphrase-needed' || file === locked) setProblem(error.code);
    } finally {
      setBusy(false);
    }
  }

  async function pick() {
    const file = await shell.pick('key');
    if (!file) return;
    const bytes = await file.read(0, Math.min(file.size, READ_LIMIT)).finally(() => file.close());
    await open({ name: file.name, text: strFromU8(bytes) });
  }

  if (held.includes('privateKey')) {
    const forget = <IconButton icon={X} label={t.forget(t.privateKey)} onPress={() => form.forget('privateKey')} />;
    return <Row icon={KeyRound} title={t.privateKey} detail={t.keyHeld} trailing={forget} />;
  }
  const unlock = () => locked && !busy && attempt(open(locked, passphrase));
  return (
    <Column gap="sm">
      <Button compact icon={KeyRound} label={t.importKey} disabled={busy} onPress={() => attempt(pick())} />
      {locked ? (
        <>
          <SecretField
            autoFocus
            label={t.passphrase}
            hint={t.passphraseHint(locked.name)}
            error={problem && problems[problem]}
            value={passphrase}
            onChangeText={setPassphrase}
            onSubmitEditing={unlock}
          />
          <Button compact tone="inverse" label={t.unlockKey} disabled={busy} onPress={unlock} />
        </>
      ) : (
        problem && <FieldError message={problems[problem]} />
      )}
      {busy && <Banner message={t.openingKey} />}
    </Column>
  );
}
