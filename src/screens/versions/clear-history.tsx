import Eraser from 'lucide-react-native/icons/eraser';
import { useState } from 'react';
import type { HistoryCost } from '@/core/editing/clear-history';
import { useFormats, useMessages } from '@/i18n';
import { Button, Dialog, showToast } from '@/ui';
import { attempt } from '../shared/attempt';
import { useEngine } from '../shared/engine';
import { messages } from './messages';

/** Asks first, with what clearing frees and what it costs. */
export function ClearHistory({ dictationId }: { dictationId: string }) {
  const { dictations } = useEngine();
  const t = useMessages(messages);
  const format = useFormats();
  const [cost, setCost] = useState<HistoryCost | null>(null);
  const [clearing, setClearing] = useState(false);

  async function ask() {
    // An open take becomes a version, and so changes the answer.
    await dictations.closeTakes([dictationId]);
    setCost(await dictations.historyCost(dictationId));
  }

  async function clear({ freedBytes }: HistoryCost) {
    setCost(null);
    setClearing(true);
    try {
      await dictations.clearHistory(dictationId);
      showToast(freedBytes > 0 ? `${t.cleared} ${t.freed(format.size(freedBytes))}` : t.cleared);
    } finally {
      setClearing(false);
    }
  }

  return (
    <>
      <Button
        compact
        icon={Eraser}
        label={clearing ? t.clearing : t.clearHistory}
        disabled={clearing}
        onPress={() => attempt(ask())}
      />
      {cost && (
        <Dialog
          title={t.clearQuestion}
          message={`${cost.freedBytes > 0 ? t.frees(format.size(cost.freedBytes)) : t.freesNothing} ${t.loses(cost.lostVersions)}`}
          actions={[{ label: t.clearForGood, tone: 'danger', icon: Eraser, onPress: () => attempt(clear(cost)) }]}
          onClose={() => setCost(null)}
        />
      )}
    </>
  );
}
