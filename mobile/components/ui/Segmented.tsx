import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, TOUCH } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useColors';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<T> {
  value: T;
  label: string;
}

interface Props<T> {
  /** Names the set for screen readers. */
  label: string;
  options: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => void;
}

export function Segmented<T extends string>({ label, options, value, onChange }: Props<T>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text variant="label" weight="semibold" align="center" tone={chosen ? 'onAccent' : 'muted'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS + 2, backgroundColor: colors.fill },
  target: { flexGrow: 1, minHeight: TOUCH, padding: 3, borderRadius: RADIUS + 2 },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACE.tight, borderRadius: RADIUS },
  chosen: { backgroundColor: colors.accent },
}));
