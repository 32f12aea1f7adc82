import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import X from 'lucide-react-native/icons/x';
import { type ComponentProps, useState } from 'react';
import { useMessages } from '@/i18n';
import { IconButton, TextField } from '@/ui';
import { fieldMessages } from './field-messages';

interface SecretFieldProps extends ComponentProps<typeof TextField> {
  /** Given while a secret is stored. The stored one is never shown. */
  onForget?: () => void;
}

export function SecretField({ onForget, ...field }: SecretFieldProps) {
  const t = useMessages(fieldMessages);
  const [visible, setVisible] = useState(false);
  const { label, value } = field;
  const key =
    onForget && !value
      ? { icon: X, label: t.forget(label), onPress: onForget }
      : {
          icon: visible ? EyeOff : Eye,
          label: visible ? t.conceal(label) : t.reveal(label),
          onPress: () => setVisible(!visible),
        };

  return (
    <TextField
      secureTextEntry={!visible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      {...(onForget && { placeholder: '••••••••', hint: t.stored })}
      trailing={<IconButton {...key} />}
      {...field}
    />
  );
}
