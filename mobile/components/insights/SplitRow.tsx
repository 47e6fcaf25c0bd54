import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconCircle } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CategoryLook } from '@/hooks/useCategoryLook';
import type { Action } from '@/lib/feedback/action';
import { textScale } from '@/lib/theme/platformText';
import { COLUMN_WIDTH, SPACE, TOUCH, WRAPPING_ROW } from '@/lib/theme/tokens';
import { longestWord } from '@/lib/trends/wording';

interface Props extends PropsWithChildren {
  look: CategoryLook;
  /** Opens the category. */
  trend: Action;
  /** Opens the transactions behind `figure`. */
  transactions: Action;
  figure: string;
  underFigure?: ReactNode;
}

const LEADING_WIDTH = 66;
/** The screen's margins, the card's outline and the figure's padding. */
const EDGES_WIDTH = 2 * SPACE.screen + 2 + SPACE.tight + SPACE.rowX;
const LEAST_BODY_WIDTH = 100;
const LETTER_WIDTH = 8.5;

/** A category and its amount, each leading to its own screen. Children go under the name. */
export function SplitRow({ look, trend, transactions, figure, underFigure, children }: Props): ReactNode {
  // The figure drops to a line of its own before the name has to break inside a word.
  const room = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - LEADING_WIDTH - EDGES_WIDTH;
  const needed =
    Math.max(LEAST_BODY_WIDTH, longestWord(look.name) * LETTER_WIDTH) + figure.length * LETTER_WIDTH;
  const stacked = needed * textScale() > room;
  return (
    <View style={!stacked && styles.row}>
      <Touchable
        feedback="shade"
        aria-label={trend.label}
        onPress={trend.onPress}
        style={[styles.category, stacked ? styles.above : styles.beside]}
      >
        <IconCircle icon={look.icon} color={look.color} />
        <View style={styles.body}>
          <Text variant="strong">{look.name}</Text>
          <View style={styles.detail}>{children}</View>
        </View>
      </Touchable>
      <Touchable
        feedback="shade"
        aria-label={transactions.label}
        onPress={transactions.onPress}
        style={stacked ? styles.figureBelow : styles.figure}
      >
        <Text variant="strong" weight="bold" tabular>
          {figure}
        </Text>
        {underFigure}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  category: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.between,
    paddingLeft: SPACE.rowX,
    paddingVertical: SPACE.rowY,
  },
  beside: { flex: 1 },
  above: { paddingRight: SPACE.rowX, paddingBottom: 0 },
  body: { flex: 1, gap: 2 },
  detail: { ...WRAPPING_ROW, columnGap: 4 },
  figureBelow: {
    minHeight: TOUCH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.tight,
    paddingLeft: LEADING_WIDTH,
    paddingRight: SPACE.rowX,
    paddingTop: 6,
    paddingBottom: SPACE.rowY,
  },
  figure: {
    minWidth: TOUCH,
    minHeight: TOUCH,
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 2,
    paddingLeft: SPACE.tight,
    paddingRight: SPACE.rowX,
    paddingVertical: SPACE.tight,
  },
});
