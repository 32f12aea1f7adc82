import CircleCheck from 'lucide-react-native/icons/circle-check';
import LogIn from 'lucide-react-native/icons/log-in';
import { useState } from 'react';
import { failureOf } from '@/core/delivery/connection';
import { useMessages } from '@/i18n';
import { Banner, Button, Column, Icon, Line, Text, useAnnouncement } from '@/ui';
import { messages as queueMessages } from '../queue/messages';
import { attempt } from '../shared/attempt';
import { fieldMessages } from './field-messages';
import type { PresetEditor } from './use-editor';

export function SignInField({ editor }: { editor: PresetEditor }) {
  const t = useMessages(fieldMessages);
  const { technical } = useMessages(queueMessages);
  const [refusal, setRefusal] = useState<string | null>(null);
  const isSignedIn = editor.held.includes('refreshToken');
  const status = isSignedIn ? t.signedIn : t.signedOut;

  function toggle() {
    setRefusal(null);
    if (!editor.accepts(editor.fields)) return;
    if (isSignedIn) attempt(editor.form.signOut());
    else editor.form.signIn().catch((error: unknown) => setRefusal(failureOf(error).detail));
  }

  return (
    <Column gap="sm">
      <Line {...useAnnouncement(status)}>
        <Icon glyph={isSignedIn ? CircleCheck : LogIn} />
        <Text variant="strong">{status}</Text>
      </Line>
      <Button tone={isSignedIn ? 'neutral' : 'inverse'} label={isSignedIn ? t.signOut : t.signIn} onPress={toggle} />
      {refusal !== null && (
        <Banner tone="error" title={t.signInFailed} message={`${t.signInAdvice}\n${technical(refusal)}`} />
      )}
    </Column>
  );
}
