import { useState } from 'react';
import { hasCode } from '@/core/errors';
import type { PickedFile } from '@/core/ports/shell';
import { translate } from '@/i18n';
import { haptic, showToast } from '@/ui';
import { useEngine } from '../shared/engine';
import { useLongTask } from '../shared/long-task';
import { recorderPath, useOpenOverList } from '../shared/routes';
import { messages } from './messages';

interface Failure {
  name: string;
  error: unknown;
}

/** Imports files one after the other. One that is refused does not stop the rest, and a single one opens. */
export function useImport() {
  const { transfers } = useEngine();
  const open = useOpenOverList();
  const task = useLongTask();
  const [current, setCurrent] = useState({ name: '', number: 0, count: 0 });
  const [failures, setFailures] = useState<readonly Failure[]>([]);

  const start = (files: readonly PickedFile[]) =>
    task.run(async (control) => {
      const ids: string[] = [];
      const failed: Failure[] = [];
      for (const [index, file] of files.entries()) {
        setCurrent({ name: file.name, number: index + 1, count: files.length });
        control.onProgress(0);
        await transfers.importAudio(file, control).then(
          ({ id }) => ids.push(id),
          (error: unknown) => hasCode(error, 'cancelled') || failed.push({ name: file.name, error }),
        );
      }
      setFailures(failed);
      if (failed.length > 0) haptic('error');
      if (ids.length === 0) return;
      if (files.length === 1) open(recorderPath(ids[0]!));
      else showToast(translate(messages).imported(ids.length));
    });

  return { task, current, failures, start, dismiss: () => setFailures([]) };
}
