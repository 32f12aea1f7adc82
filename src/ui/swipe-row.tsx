import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from './banner';
import { type Glyph, Icon } from './icon';
import { SwipeCover } from './swipe-cover';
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
  const width = actions.length * ACTION_WIDTH;
  const beneath = (
    <View style={[styles.actions, { width }]}>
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
    <SwipeCover {...{ beneath, width, open, onOpenChange, enabled }} threshold={ACTION_WIDTH / 2} style={styles.cover}>
      {children}
    </SwipeCover>
  );
}

const useStyles = makeStyles((colors) => ({
  cover: { backgroundColor: colors.ground },
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs, borderRadius: 0 },
}));
