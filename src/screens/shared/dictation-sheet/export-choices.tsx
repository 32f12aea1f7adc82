import FileAudio from 'lucide-react-native/icons/file-headphone';
import { View } from 'react-native';
import { EXPORT_FORMATS, type ExportFormat } from '@/core/export/formats';
import { useMessages } from '@/i18n';
import { Row, showToast } from '@/ui';
import { useEngine } from '../engine';
import { LongTaskStatus, useLongTask } from '../long-task';
import { messages } from '../messages';

interface ExportChoicesProps {
  dictationId: string;
  /** To a place that the user chooses, or to the system's share sheet. */
  via?: 'save' | 'share';
  onDone(): void;
}

/** The content of a sheet: one tap on a format renders the file and hands it over. */
export function ExportChoices({ dictationId, via = 'save', onDone }: ExportChoicesProps) {
  const { exporter, platform } = useEngine();
  const t = useMessages(messages);
  const task = useLongTask();

  const exportAs = (format: ExportFormat) =>
    task.run(async (control) => {
      const file = await exporter.toFile(dictationId, format, control);
      if (via === 'share') await platform.shell.share(file);
      else if (await platform.shell.save(file)) showToast(t.exported(file.name));
      else return;
      onDone();
    });

  return (
    <>
      <View>
        {EXPORT_FORMATS.map((format) => (
          <Row
            key={format}
            icon={FileAudio}
            title={t[format]}
            detail={t[`${format}Detail`]}
            value={`.${format}`}
            disabled={task.fraction !== null}
            onPress={() => exportAs(format)}
          />
        ))}
      </View>
      <LongTaskStatus task={task} label={t.exporting} />
    </>
  );
}
