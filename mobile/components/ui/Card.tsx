import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { withAlpha } from '@/lib/theme/colors';
import { RADIUS, SPACE } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useColors';

interface Props extends ViewProps {
  /** A ledger's colour, washed faintly across the card. */
  wash?: string;
  /** Tints the card red. */
  alarming?: boolean;
  /** No padding or gap, for rows that run from edge to edge. */
  flush?: boolean;
}

export function Card({ wash, alarming, flush, style, children, ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, !flush && styles.padded, alarming && styles.alarming, style]} {...props}>
      {wash ? (
        <LinearGradient
          colors={[withAlpha(wash, 0.1), withAlpha(wash, 0.01)]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  padded: { padding: SPACE.card, gap: SPACE.between },
  alarming: { backgroundColor: colors.expenseTint, borderColor: withAlpha(colors.expenseBar, 0.3) },
}));
