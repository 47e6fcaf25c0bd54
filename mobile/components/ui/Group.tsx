import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';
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

/** A slice of such a card, for virtualised lists, where rows have no common parent. */
export function GroupSlice({
  first,
  last,
  children,
}: PropsWithChildren<{ first: boolean; last: boolean }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      {!first && <Divider />}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  slice: {
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
}));
