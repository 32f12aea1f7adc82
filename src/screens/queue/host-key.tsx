import { common, useMessages } from '@/i18n';
import { Button, Column, Sheet, Text } from '@/ui';
import { messages } from './messages';

/** Text that is compared or copied letter by letter. */
export function Verbatim({ label, text }: { label: string; text: string }) {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <Text selectable tabular variant="small">
        {text}
      </Text>
    </Column>
  );
}

interface HostKeySheetProps {
  known: string | null | undefined;
  shown: string;
  onAccept(): void;
  onClose(): void;
}

export function HostKeySheet({ known, shown, onAccept, onClose }: HostKeySheetProps) {
  const t = useMessages(messages);
  const { cancel } = useMessages(common);
  function accept() {
    onClose();
    onAccept();
  }
  return (
    <Sheet title={t.trustTitle} onClose={onClose}>
      <Text>{t.trustAdvice}</Text>
      {!!known && <Verbatim label={t.knownKey} text={known} />}
      <Verbatim label={t.newKey} text={shown} />
      <Column gap="xs">
        <Button tone="danger" label={t.acceptKey} onPress={accept} />
        <Button label={cancel} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
