import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Action } from './banner';
import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { makeStyles } from './theme';
import { space } from './tokens';
import { type Tone, tones, Touchable } from './touchable';

export interface SwipeAction extends Action {
  icon: Glyph;
  tone: Tone;
}

interface SwipeRowProps {
  /** Revealed by a swipe to the left. Offer them in a menu too, for those who cannot swipe. */
  actions: readonly SwipeAction[];
  /** Only the open row mounts its actions, which keeps a long list light. */
  open: boolean;
  onOpenChange(open: boolean): void;
  enabled?: boolean;
  children: ReactNode;
}

const ACTION_WIDTH = 84;

export function SwipeRow({ actions, open, onOpenChange, enabled = true, children }: SwipeRowProps) {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  useEffect(() => {
    const methods = swipeable.current;
    return open ? () => methods?.reset() : undefined;
  }, [open]);

  const renderActions = () => (
    <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
      {open &&
        actions.map(({ label, icon, tone, onPress }) => (
          <Touchable
            key={label}
            tone={tone}
            style={styles.action}
            onPress={() => {
              onOpenChange(false);
              onPress();
            }}
          >
            <Icon glyph={icon} color={tones[tone].ink} />
            <Text variant="caption" color={tones[tone].ink} maxScale={1.1} numberOfLines={1}>
              {label}
            </Text>
          </Touchable>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      enabled={enabled}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH / 2}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => onOpenChange(true)}
      onSwipeableClose={() => onOpenChange(false)}
      childrenContainerStyle={styles.cover}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = makeStyles((colors) => ({
  cover: { backgroundColor: colors.ground },
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs, borderRadius: 0 },
}));
