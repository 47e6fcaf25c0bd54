import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';
import { outlined } from '@/lib/theme/surfaces';
import { RADIUS } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useColors';
import { Card } from './Card';
import { InViewFirst, type Fold } from './InViewFirst';

/** One card of rows or fields, with a line between each two. Give a long one its `fold`. */
export function Group({ fold, children }: PropsWithChildren<{ fold?: Fold }>): ReactNode {
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ));
  return <Card flush>{fold ? <InViewFirst {...fold}>{rows}</InViewFirst> : rows}</Card>;
}

export function Divider(): ReactNode {
  return <PaperDivider bold />;
}

type SliceProps = ViewProps & { first: boolean; last: boolean };

/** A slice of such a card, for virtualised lists, where rows have no common parent. */
export function GroupSlice({ first, last, style, children }: SliceProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.slice, first && styles.first, last && styles.last, style]}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  slice: { ...outlined(colors), borderTopColor: colors.divider, borderBottomWidth: 0, overflow: 'hidden' },
  first: { borderTopColor: colors.outline, borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
}));
