import { View } from 'react-native';
import type { Action } from './banner';
import { Button } from './button';
import { type Glyph, Icon } from './icon';
import { Column } from './stack';
import { Text } from './text';
import { makeStyles } from './theme';
import { RADIUS, space } from './tokens';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  message?: string;
  action?: Action;
}

/** Says why there is nothing here, and what to do next. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Column style={styles.state}>
      <View style={styles.sign}>
        <Icon glyph={icon} color="ground" size={36} />
      </View>
      <Text variant="heading">{title}</Text>
      {!!message && <Text color="quiet">{message}</Text>}
      {action && <Button compact {...action} />}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  state: { maxWidth: 420, paddingVertical: space.xl },
  sign: {
    width: 64,
    height: 64,
    marginBottom: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: colors.ink,
  },
}));
