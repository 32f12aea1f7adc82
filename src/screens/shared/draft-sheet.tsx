import { type ComponentProps, createContext, use, useEffect, useState } from 'react';
import { common, useMessages } from '@/i18n';
import { Banner, Button, Sheet } from '@/ui';
import { messages } from './messages';

const DraftContext = createContext<{ setUnsaved(unsaved: boolean): void; close(): void } | null>(null);

/** A sheet that asks before it closes over typed text. Its form reports such text with `useUnsaved`. */
export function DraftSheet({ onClose, footer, children, ...sheet }: ComponentProps<typeof Sheet>) {
  const t = useMessages(messages);
  const [unsaved, setUnsaved] = useState(false);
  const [asked, setAsked] = useState(false);
  if (asked && !unsaved) setAsked(false);
  const close = () => (unsaved ? setAsked(true) : onClose());
  const question = <Banner tone="warning" message={t.unsaved} actions={[{ label: t.discard, onPress: onClose }]} />;

  return (
    <DraftContext value={{ setUnsaved, close }}>
      <Sheet onClose={close} footer={asked ? question : footer} {...sheet}>
        {children}
      </Sheet>
    </DraftContext>
  );
}

export function useUnsaved(unsaved: boolean): void {
  const setUnsaved = use(DraftContext)?.setUnsaved;
  useEffect(() => {
    setUnsaved?.(unsaved);
    return () => setUnsaved?.(false);
  }, [setUnsaved, unsaved]);
}

/** For a form that saves by itself. */
export function DoneButton() {
  return <Button tone="primary" label={useMessages(common).done} onPress={use(DraftContext)?.close} />;
}
