import PlugZap from 'lucide-react-native/icons/plug-zap';
import { useEffect, useState } from 'react';
import type { TestResult } from '@/core/delivery/presets/connection-test';
import { common, useLanguage, useMessages } from '@/i18n';
import { Banner, type BannerProps, Button, haptic, Revealed } from '@/ui';
import { explain } from '../queue/failures';
import { HostKeySheet } from '../queue/host-key';
import { messages as queueMessages } from '../queue/messages';
import { attempt } from '../shared/attempt';
import { messages } from './messages';
import type { PresetEditor } from './use-editor';

interface Run {
  /** What was typed when it began. Its result says nothing about anything else. */
  of: string;
  stop: AbortController;
  result?: TestResult;
}

export function ConnectionTest({ editor }: { editor: PresetEditor }) {
  const t = useMessages(messages);
  const queue = useMessages(queueMessages);
  const { cancel } = useMessages(common);
  const language = useLanguage();
  const [lastRun, setRun] = useState<Run | null>(null);
  const [comparing, setComparing] = useState(false);
  const { form, fields, draft, held } = editor;
  const typed = JSON.stringify([
    draft.targetType,
    held,
    Object.entries(draft).filter(([key]) => fields.includes(key as never)),
  ]);
  const run = lastRun?.of === typed ? lastRun : null;
  const { stop, result } = run ?? {};
  useEffect(() => () => stop?.abort(), [stop]);

  async function test() {
    if (!editor.accepts(fields)) return;
    const started = { of: typed, stop: new AbortController() };
    setRun(started);
    const outcome = await form.test(started.stop.signal);
    if (started.stop.signal.aborted) return setRun((now) => (now === started ? null : now));
    haptic(outcome.ok ? 'stop' : 'error');
    setRun({ ...started, result: outcome });
  }

  function report(outcome: TestResult): BannerProps {
    if (outcome.ok) {
      const message = outcome.leftBehind ? t.testLeft(outcome.leftBehind) : t.testRemoved;
      return { tone: 'success', title: t.works, message };
    }
    const { title, message } = explain(outcome, language);
    return {
      tone: 'error',
      title,
      message: outcome.detail === outcome.code ? message : `${message}\n${queue.technical(outcome.detail)}`,
      actions: outcome.hostKey ? [{ label: queue.reviewKey, onPress: () => setComparing(true) }] : [],
    };
  }

  const isRunning = !!run && !result;
  const newKey = result && !result.ok && result.hostKey;
  return (
    <>
      {run && (
        <Revealed>
          <Banner {...(result ? report(result) : { message: t.testing })} />
        </Revealed>
      )}
      <Button
        icon={PlugZap}
        label={isRunning ? cancel : t.test}
        onPress={() => (isRunning ? setRun(null) : attempt(test()))}
      />
      {comparing && newKey && (
        <HostKeySheet
          known={editor.hostKey}
          shown={newKey}
          onAccept={() => attempt(form.acceptHostKey(newKey).then(test))}
          onClose={() => setComparing(false)}
        />
      )}
    </>
  );
}
