import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useState, type ReactNode, type Ref } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import { atRest } from '@/lib/navigation/rest';
import { ListCell } from '@/lib/platform/ListCell';
import { SPACE } from '@/lib/theme/tokens';
import { ScreenFrame, type FrameProps } from './ScreenFrame';
import { UnseenSpace } from './UnseenSpace';

export type ListProps<T> = FlashListProps<T> & { ref?: Ref<FlashListRef<T>> };

interface Props<T> extends FrameProps {
  list: ListProps<T>;
  /** Above the rows, scrolling with them. */
  children?: ReactNode;
  /** The children fill a phone's window, so the rows wait for a scroll or a pause. */
  rowsLater?: boolean;
}

const DRAW_DISTANCE = 250;
// Opening a list and each key of a search would otherwise pay for rows that nobody has scrolled towards.
const DRAW_DISTANCE_AT_TOP = 30;
// The list lays out the first screenful in batches, and by default two rows at a time.
const FIRST_DRAW = { initialDrawBatchSize: 12 };

/** A screen whose rows are virtualised. */
export function ListScreen<T>({ list, children, rowsLater, ...frame }: Props<T>): ReactNode {
  const [waits, setWaits] = useState(rowsLater);
  useEffect(() => (waits ? atRest(() => setWaits(false)) : undefined), [waits]);
  const noRows = waits && {
    data: [],
    ListEmptyComponent: (
      <UnseenSpace bottom={Dimensions.get('window').height} onSeen={() => setWaits(false)} />
    ),
  };
  return (
    <ScreenFrame {...frame}>
      {({ scrollProps, heading, endSpace, collapsed }) => (
        <FlashList
          testID="virtual-list"
          drawDistance={collapsed ? DRAW_DISTANCE : DRAW_DISTANCE_AT_TOP}
          CellRendererComponent={ListCell}
          overrideProps={FIRST_DRAW}
          maintainVisibleContentPosition={{ disabled: true }}
          {...scrollProps}
          {...list}
          {...(!collapsed && noRows)}
          contentContainerStyle={{ paddingHorizontal: SPACE.screen, paddingBottom: endSpace }}
          ListHeaderComponent={
            <View style={styles.header}>
              {heading}
              {children}
            </View>
          }
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.between, paddingBottom: SPACE.between },
});
