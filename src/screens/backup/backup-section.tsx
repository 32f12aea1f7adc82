import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';
import type { Backup } from '@/core/backup/back-up';
import type { Restored } from '@/core/backup/restore';
import type { LongWork } from '@/core/pace';
import { common, useMessages } from '@/i18n';
import { Banner, Button, Row, Section, Sheet } from '@/ui';
import { attempt } from '../shared/attempt';
import { useEngine } from '../shared/engine';
import { LongTaskStatus, useLongTask } from '../shared/long-task';
import { messages } from './messages';

const COUNTS = ['added', 'copies', 'present', 'mendedTakes'] as const;

type Job = 'backUp' | 'restore';

export function BackupSection() {
  const { transfers, platform } = useEngine();
  const t = useMessages(messages);
  const words = useMessages(common);
  const task = useLongTask();
  const [job, setJob] = useState<Job | null>(null);
  const [outcome, setOutcome] = useState<Backup | Restored | null>(null);
  const running = task.fraction !== null;

  function start(next: Job, work: (control: LongWork) => Promise<Backup | Restored | null>) {
    setJob(next);
    setOutcome(null);
    task.run((control) => work(control).then(setOutcome));
  }
  const backUp = () => start('backUp', (control) => transfers.backUp(t.fileWord, control));
  const restore = () =>
    attempt(
      platform.shell
        .pick('backup')
        .then((file) => file && start('restore', (control) => transfers.restore(file, control))),
    );
  const close = () => setJob(null);

  return (
    <Section title={t.backup} note={t.note}>
      <Row icon={Archive} title={t.backUp} detail={t.backUpDetail} onPress={backUp} />
      <Row icon={ArchiveRestore} title={t.restore} detail={t.restoreDetail} onPress={restore} />
      {job && (running || outcome || task.error) && (
        <Sheet
          title={t[job]}
          onClose={running ? task.cancel : close}
          footer={!running && <Button label={words.done} onPress={close} />}
        >
          <LongTaskStatus task={task} label={t[`${job}Running`]} />
          {outcome && <Outcome outcome={outcome} />}
        </Sheet>
      )}
    </Section>
  );
}

function Outcome({ outcome }: { outcome: Backup | Restored }) {
  const t = useMessages(messages);
  const summary = (restored: Restored) =>
    COUNTS.flatMap((key) => (restored[key] > 0 ? t[key](restored[key]) : [])).join('\n');
  return (
    <>
      {'name' in outcome ? (
        <Banner tone="success" title={outcome.name} message={t.backedUp(outcome.dictations)} />
      ) : (
        <Banner tone="success" title={t.restored} message={summary(outcome) || t.noDictations} />
      )}
      {'presetsToSignIn' in outcome && outcome.presetsToSignIn > 0 && (
        <Banner message={t.presetsToSignIn(outcome.presetsToSignIn)} />
      )}
      {outcome.incompleteTakes > 0 && <Banner tone="warning" message={t.incompleteTakes(outcome.incompleteTakes)} />}
    </>
  );
}
