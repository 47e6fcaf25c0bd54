import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CategoryLook } from '@/hooks/useCategoryLook';
import { textScale } from '@/lib/theme/platformText';
import { SPACE, TOUCH } from '@/lib/theme/tokens';

interface Props extends PropsWithChildren {
  look: CategoryLook;
  /** Opens the category. */
  trend: Action;
  /** Opens the entries behind `figure`. */
  entries: Action;
  figure: string;
  underFigure?: ReactNode;
}

const LEADING_WIDTH = 66;
const LEAST_BODY_WIDTH = 100;
const LETTER_WIDTH = 8.5;

/** A category and its amount, each leading to its own screen. Children go under the name. */
export function SplitRow({ look, trend, entries, figure, underFigure, children }: Props): ReactNode {
  // The figure drops to a line of its own before the name has to break inside a word.
  const longestWord = Math.max(...look.name.split(' ').map(({ length }) => length));
  const flexBasis = LEADING_WIDTH + Math.max(LEAST_BODY_WIDTH, longestWord * LETTER_WIDTH) * textScale();
  return (
    <View style={styles.row}>
      <Touchable
        feedback="shade"
        aria-label={trend.label}
        onPress={trend.onPress}
        style={[styles.category, { flexBasis }]}
      >
        <IconCircle icon={look.icon} color={look.color} />
        <View style={styles.body}>
          <Text variant="strong">{look.name}</Text>
          <View style={styles.detail}>{children}</View>
        </View>
      </Touchable>
      <Touchable feedback="shade" aria-label={entries.label} onPress={entries.onPress} style={styles.figure}>
        <Text variant="strong" weight="bold" tabular>
          {figure}
        </Text>
        {underFigure}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  category: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.between,
    paddingLeft: SPACE.rowX,
    paddingVertical: SPACE.rowY,
  },
  body: { flex: 1, gap: 2 },
  detail: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4 },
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
