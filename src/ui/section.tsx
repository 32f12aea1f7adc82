import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { makeStyles } from './theme';
import { HEAVY_RULE, space } from './tokens';

interface SectionProps {
  title: string;
  /** A sentence under the title. */
  note?: string;
  /** The first section of a screen stands under the title's rule and needs none of its own. */
  first?: boolean;
  children?: ReactNode;
}

export function Section({ title, note, first, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={!first && styles.ruled}>
      <View style={styles.words}>
        <Text variant="heading" level={2}>
          {title}
        </Text>
        {!!note && (
          <Text variant="small" color="quiet">
            {note}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  ruled: { marginTop: space.xl, paddingTop: space.md, borderTopWidth: HEAVY_RULE, borderColor: colors.ink },
  words: { gap: space.xs, paddingBottom: space.sm },
}));
