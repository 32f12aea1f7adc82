import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import Mic from 'lucide-react-native/icons/mic';
import Rewind from 'lucide-react-native/icons/rewind';
import { useEffect, useMemo, useRef, useState } from 'react';
import { type GestureResponderEvent, Platform, View, type ViewProps } from 'react-native';
import type { Editor } from '@/core/editing/editor';
import { SlideSwitch } from '@/core/editing/slide-switch';
import { useMessages } from '@/i18n';
import { haptic, Icon, makeStyles, space, TARGET } from '@/ui';
import { attempt } from '../shared/attempt';
import { useEngine } from '../shared/engine';
import { startRecording, useSlidToRewind } from '../shared/start-recording';
import { messages } from './messages';
import { DiscFace, useTransportStyles } from './transport-keys';

const SWITCH_TRAVEL = TARGET;

/** A browser would scroll, or open its menu, under a thumb that stays down. */
const KEEP_TOUCH = Platform.OS === 'web' && {
  onContextMenu: (event: Event) => event.preventDefault(),
  style: { touchAction: 'none', cursor: 'pointer' } as ViewProps['style'],
};

interface ThumbSwitchProps {
  editor: Editor;
  /** What a tap would do. Keyboards and screen readers use the switch as a plain Record key. */
  label: string;
  capturing: boolean;
  /** The disc's diameter. */
  size: number;
}

/** Stands in for the Record key while "Hold to talk" is on. */
export function ThumbSwitch({ editor, label, capturing, size }: ThumbSwitchProps) {
  const styles = useStyles();
  const discStyles = useTransportStyles();
  const t = useMessages(messages);
  const { clock } = useEngine().platform;
  const [travel, setTravel] = useState(0);
  const rewinding = useSlidToRewind();
  const topY = useRef(0);

  const slide = useMemo(
    () =>
      new SlideSwitch(editor.transport, clock, {
        record: () => startRecording(editor),
        run: attempt,
        onEngage(action) {
          useSlidToRewind.setState(action === 'rewind', true);
          // Recording and its pause are felt when they really happen.
          if (action !== 'record') haptic(action);
        },
      }),
    [editor, clock],
  );

  function travelOf({ nativeEvent }: GestureResponderEvent) {
    const share = Math.max(0, Math.min(1, (nativeEvent.pageY - topY.current) / SWITCH_TRAVEL));
    setTravel(share);
    return share;
  }

  function letGo(how: 'release' | 'cancel') {
    slide[how]();
    setTravel(0);
    useSlidToRewind.setState(false, true);
  }

  useEffect(
    () => () => {
      slide.cancel();
      useSlidToRewind.setState(false, true);
    },
    [slide],
  );

  return (
    <View
      accessible
      role="button"
      tabIndex={0}
      aria-label={label}
      accessibilityHint={t.slideHint}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => slide.tap()}
      // iOS does not count a double tap among the actions.
      onAccessibilityTap={() => slide.tap()}
      onKeyDown={(event) => {
        if (!['Enter', ' '].includes(event.nativeEvent.key)) return;
        event.preventDefault();
        if (!event.nativeEvent.repeat) slide.tap();
      }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        const { pageY, locationY } = event.nativeEvent;
        // A thumb that lands below the disc rewinds at once.
        topY.current = locationY > size ? pageY - SWITCH_TRAVEL : pageY;
        slide.press(travelOf(event));
        // Android reads this as "no scroll view may take the touch".
        return true;
      }}
      onResponderMove={(event) => slide.move(travelOf(event))}
      onResponderRelease={() => letGo('release')}
      onResponderTerminate={() => letGo('cancel')}
      {...KEEP_TOUCH}
      style={[styles.track, { width: size, height: size + SWITCH_TRAVEL }, KEEP_TOUCH && KEEP_TOUCH.style]}
    >
      <View style={styles.foot}>
        <Icon glyph={ChevronsDown} color="quiet" size={18} />
        <Icon solid glyph={Rewind} color="quiet" size={18} />
      </View>
      <View
        style={[
          discStyles.disc,
          styles.knob,
          capturing && [discStyles.ring, styles.hollow],
          rewinding && styles.rewinding,
          { width: size, height: size, transform: [{ translateY: travel * SWITCH_TRAVEL }] },
        ]}
      >
        {rewinding ? (
          <Icon solid glyph={Rewind} color="ground" size={size / 3} />
        ) : (
          <DiscFace icon={Mic} words={capturing ? t.speak : t.hold} hollow={capturing} size={size} />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { borderRadius: 999, alignItems: 'center', backgroundColor: colors.panel, userSelect: 'none' },
  foot: { position: 'absolute', bottom: space.md, flexDirection: 'row', gap: space.xs, pointerEvents: 'none' },
  knob: { backgroundColor: colors.record, pointerEvents: 'none' },
  hollow: { backgroundColor: colors.ground },
  rewinding: { backgroundColor: colors.ink },
}));
