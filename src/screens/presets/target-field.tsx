import type { ComponentProps } from 'react';
import { DEFAULT_PORTS } from '@/core/delivery/kinds/file-servers';
import type { Field } from '@/core/delivery/kinds/kind';
import { useMessages } from '@/i18n';
import { TextField } from '@/ui';
import { Verbatim } from '../queue/host-key';
import { useEngine } from '../shared/engine';
import { fieldMessages } from './field-messages';
import { KeyField } from './key-field';
import { PatternField } from './pattern-field';
import { SecretField } from './secret-field';
import { SignInField } from './sign-in-field';
import type { PresetEditor, TypedField } from './use-editor';

/** The control for one of the fields that a target declares. */
export function TargetField({ editor, name }: { editor: PresetEditor; name: Field }) {
  const { signIn } = useEngine().platform;
  const t = useMessages(fieldMessages);
  const { targetType } = editor.draft;
  const text = (field: Extract<Field, TypedField>, props?: Partial<ComponentProps<typeof TextField>>) => (
    <TextField label={t[field]} autoCapitalize="none" autoCorrect={false} {...editor.field(field)} {...props} />
  );

  switch (name) {
    case 'host':
      return text(name, { inputMode: 'url', placeholder: 'files.example.org', hint: t.hostHint });
    case 'port':
      return text(name, {
        inputMode: 'numeric',
        placeholder: `${DEFAULT_PORTS[targetType === 'ftp' ? 'ftp' : 'sftp']}`,
      });
    case 'url': {
      const hint = targetType === 'bucket' ? t.bucketHint : t.webDavHint;
      return text(name, { inputMode: 'url', placeholder: 'https://', hint });
    }
    case 'recipients':
      return text(name, { placeholder: 'name@example.org', hint: t.recipientsHint });
    case 'folder':
      return text(name, { hint: t.folderHint });
    case 'username':
    case 'bucket':
      return text(name);
    case 'clientId':
      return (
        <>
          {text(name, { hint: t.clientIdHint })}
          <Verbatim label={t.redirectUri} text={signIn.redirectUri() ?? ''} />
        </>
      );
    case 'subject':
      return <PatternField editor={editor} name={name} />;
    case 'password':
    case 'token': {
      const onForget = editor.held.includes(name) ? () => editor.form.forget(name) : undefined;
      return <SecretField label={t[name]} onForget={onForget} {...editor.field(name)} />;
    }
    case 'privateKey':
      return <KeyField editor={editor} />;
    case 'refreshToken':
      return <SignInField editor={editor} />;
  }
}
