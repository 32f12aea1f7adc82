import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { Preset } from '@/core/delivery/presets/preset';
import { useMessages } from '@/i18n';
import { Button, Row } from '@/ui';
import { useEngine } from '../shared/engine';
import { presetPath } from '../shared/routes';
import { messages } from './messages';
import { TARGET_ICONS, targetNames } from './targets';

const breakAtSlashes = (path: string) => path.split('/').join('/\u200B');

interface PresetRowProps {
  preset: Preset;
  /** Stands in place of the address. */
  news?: string;
  chevron?: boolean;
  onPress(): void;
}

export function PresetRow({ preset, news, ...row }: PresetRowProps) {
  const { presets } = useEngine();
  const t = useMessages(messages);
  const names = useMessages(targetNames);
  const { name, targetType, isDefault } = preset;
  const trouble = presets.isAvailable(targetType) ? presets.needsLogin(preset) && t.needsLogin : t.unavailable;
  return (
    <Row
      icon={TARGET_ICONS[targetType]}
      title={name}
      detail={[names[targetType], trouble || news || breakAtSlashes(presets.describe(preset))]
        .filter(Boolean)
        .join(' · ')}
      color={trouble ? 'danger' : undefined}
      value={isDefault ? t.default : undefined}
      {...row}
    />
  );
}

export function AddPresetButton() {
  const { add } = useMessages(messages);
  return <Button tone="primary" icon={Plus} label={add} onPress={() => router.navigate(presetPath('new'))} />;
}
