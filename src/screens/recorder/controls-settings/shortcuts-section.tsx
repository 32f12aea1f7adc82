import { useEffect, useState } from 'react';
import { common, useMessages } from '@/i18n';
import { Badge, Button, Row, Section, Sheet, showToast, Text, useLargeText } from '@/ui';
import { attempt } from '../../shared/attempt';
import { useEngine, useSetting } from '../../shared/engine';
import { messages as sharedMessages } from '../../shared/messages';
import { messages as markMessages } from '../marks/messages';
import { messages as recorderMessages } from '../messages';
import { type Action, actionFor, ACTIONS, assign, keyFor, nameOfKey } from '../shortcuts/keys';
import { swallow } from '../shortcuts/listen-for-keys';
import { actionNames, keyCaps, messages } from './messages';

function useActionNames(): Record<Action, string> {
  const { rewind, fastForward, redo } = useMessages(recorderMessages);
  const { stop, undo } = useMessages(sharedMessages);
  const { previous: previousMark, next: nextMark } = useMessages(markMessages);
  const { send } = useMessages(common);
  return { ...useMessages(actionNames), rewind, fastForward, redo, stop, undo, previousMark, nextMark, send };
}

export function ShortcutsSection() {
  const { settings } = useEngine();
  const t = useMessages(messages);
  const names = useActionNames();
  const caps: Record<string, string> = useMessages(keyCaps);
  const reassigned = useSetting('shortcuts');
  const large = useLargeText();
  const [asking, setAsking] = useState<Action | null>(null);

  function give(action: Action, key: string) {
    setAsking(null);
    const former = key ? actionFor(key, reassigned) : undefined;
    attempt(settings.update({ shortcuts: assign(action, key, reassigned) }));
    if (former && former !== action) showToast(t.takenFrom(names[former]));
  }

  return (
    <Section title={t.shortcuts} note={t.shortcutsNote}>
      {ACTIONS.map((action) => {
        const key = keyFor(action, reassigned).replace(/\w+/g, (word) => caps[word] ?? word) || t.noKey;
        return (
          <Row
            key={action}
            title={names[action]}
            aria-label={`${names[action]}: ${key}`}
            {...(large ? { value: key } : { indicator: <Badge label={key} /> })}
            onPress={() => setAsking(action)}
          />
        );
      })}
      {Object.keys(reassigned).length > 0 && (
        <Row color="info" title={t.reset} onPress={() => attempt(settings.update({ shortcuts: {} }))} />
      )}
      {asking && (
        <KeyQuestion title={names[asking]} onKey={(key) => give(asking, key)} onClose={() => setAsking(null)} />
      )}
    </Section>
  );
}

function KeyQuestion({ title, onKey, onClose }: { title: string; onKey(key: string): void; onClose(): void }) {
  const t = useMessages(messages);

  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    let key: string | null = null;
    let tabbed = false;
    const onKeyDown = (event: KeyboardEvent) => {
      tabbed ||= event.key === 'Tab';
      const name = nameOfKey(event);
      // Whoever has moved to one of the sheet's buttons means to press it.
      if (!name || (tabbed && (name === 'Enter' || name === 'Space'))) return;
      swallow(event);
      if (!event.repeat) key = name;
    };
    // Only at its release, so that the key does not go on to press the row behind the sheet.
    const onKeyUp = (event: KeyboardEvent) => {
      if (!key) return;
      swallow(event);
      onKey(key);
    };
    window.addEventListener('keydown', onKeyDown, options);
    window.addEventListener('keyup', onKeyUp, options);
    return () => listening.abort();
  }, [onKey]);

  return (
    <Sheet title={title} onClose={onClose}>
      <Text role="alert">{t.pressKey}</Text>
      <Button label={t.noKey} onPress={() => onKey('')} />
    </Sheet>
  );
}
