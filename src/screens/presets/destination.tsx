import { Platform } from 'react-native';
import { useMessages } from '@/i18n';
import { Banner } from '@/ui';
import { Verbatim } from '../queue/host-key';
import { ChoiceRow } from '../settings/controls';
import { useEngine } from '../shared/engine';
import { ConnectionTest } from './connection-test';
import { messages } from './messages';
import { TargetField } from './target-field';
import { TARGET_ICONS, targetDetails, targetNames } from './targets';
import type { PresetEditor } from './use-editor';

/** The choice of a target, and all that this target asks for. */
export function Destination({ editor }: { editor: PresetEditor }) {
  const { presets, platform } = useEngine();
  const t = useMessages(messages);
  const names = useMessages(targetNames);
  const details = useMessages(targetDetails);
  const { targetType } = editor.draft;
  const options = presets.targets().map(({ targetType: value, isAvailable }) => ({
    value,
    label: names[value],
    detail: isAvailable ? details[value] : t.unavailable,
    icon: TARGET_ICONS[value],
  }));

  return (
    <>
      <ChoiceRow
        icon={TARGET_ICONS[targetType]}
        title={t.destination}
        options={options}
        value={targetType}
        onChange={editor.chooseTarget}
      />
      {presets.isAvailable(targetType) ? (
        <>
          {targetType === 'ftp' && <Banner tone="warning" title={t.unencrypted} message={t.unencryptedDetail} />}
          {targetType === 'email' && !platform.mail.attaches && <Banner message={t.mailInBrowser} />}
          {targetType === 'webdav' && Platform.OS === 'web' && <Banner message={t.webDavInBrowser} />}
          {editor.fields.map((name) => (
            <TargetField key={`${targetType} ${name}`} editor={editor} name={name} />
          ))}
          {editor.isTestable && <ConnectionTest editor={editor} />}
          {targetType === 'sftp' && <Verbatim label={t.hostKey} text={editor.hostKey ?? t.hostKeyUnknown} />}
        </>
      ) : (
        <Banner
          tone="warning"
          title={t.unavailable}
          message={targetType === 'icloud' ? t.needsIphone : t.needsSockets}
        />
      )}
    </>
  );
}
