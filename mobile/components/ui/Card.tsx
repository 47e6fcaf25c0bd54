import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';
import { withAlpha } from '@/lib/theme/colors';
import { outlined } from '@/lib/theme/surfaces';
import { RADIUS, SPACE } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useColors';

interface Props extends ViewProps {
  /** A ledger's colour, washed faintly across the card. */
  wash?: string;
  /** Tints the card red. */
  alarming?: boolean;
  /** No padding or gap, for rows that run from edge to edge. */
  flush?: boolean;
  /** Lays out the content. */
  style?: ViewProps['style'];
}

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 }, style: StyleSheet.absoluteFill };

export function Card({ wash, alarming, flush, style, children, ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <PaperCard mode="contained" style={[styles.card, alarming && styles.alarming]} {...props}>
      <View style={[!flush && styles.padded, style]}>
        {!!wash && <LinearGradient colors={[withAlpha(wash, 0.1), withAlpha(wash, 0.01)]} {...DIAGONAL} />}
        {children}
      </View>
    </PaperCard>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { ...outlined(colors), borderRadius: RADIUS, overflow: 'hidden' },
  padded: { padding: SPACE.card, gap: SPACE.between },
  alarming: { backgroundColor: colors.expenseTint, borderColor: withAlpha(colors.expenseBar, 0.3) },
}));
