import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import type { Editor } from '@/core/editing/editor';
import { useCovered } from '@/ui';
import { useEngine } from '../../shared/engine';
import { commandsFor } from './commands';
import { actionFor } from './keys';
import { listenForKeys } from './listen-for-keys';

/** Gives the keyboard and foot pedals to the Recorder while it is in front. Only a browser passes on their keys. */
export function Shortcuts({ editor }: { editor: Editor }) {
  const engine = useEngine();
  const covered = useCovered();
  const active = useIsFocused() && !covered && Platform.OS === 'web';
  useEffect(() => {
    if (!active) return;
    const commands = commandsFor(engine, editor);
    return listenForKeys((key) => {
      const action = actionFor(key, engine.settings.values.shortcuts);
      return action && commands[action];
    });
  }, [active, engine, editor]);
  return null;
}
