import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { haptic } from './haptics';
import { Icon } from './icon';
import { Row, type RowProps } from './row';
import { makeStyles } from './theme';
import { RADIUS } from './tokens';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'detail' | 'icon' | 'disabled'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => {
        haptic('tick');
        onChange(!value);
      }}
      indicator={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.knob, value && styles.knobOn]}>
            {value && <Icon glyph={Check} color="onSignal" size={16} />}
          </View>
        </View>
      }
      {...props}
    />
  );
}

/** The picture of a check box, for a control that has the role itself. */
export function CheckMark({ checked, boxed = true }: { checked: boolean; boxed?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, !boxed && styles.unboxed, checked && styles.boxOn]}>
      {checked && <Icon glyph={Check} color="onSignal" size={18} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    width: 52,
    padding: 3,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.faint,
    backgroundColor: colors.panel,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.ink, backgroundColor: colors.onSignal },
  knob: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.faint },
  knobOn: { backgroundColor: colors.signal },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: colors.faint,
  },
  unboxed: { borderColor: 'transparent' },
  boxOn: { borderColor: colors.onSignal, backgroundColor: colors.signal },
}));
