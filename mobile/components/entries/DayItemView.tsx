import type { Ledger, Transaction } from '@cashflow/core/model/rows';
import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupSlice } from '@/components/ui/Group';
import { showError } from '@/components/ui/toast';
import { useDeleteEntry } from '@/hooks/useDeleteEntry';
import type { EntrySelection } from '@/hooks/useEntrySelection';
import { useReadOnlyReason } from '@/hooks/useLedgers';
import type { DayItem } from '@/lib/entries/dayItems';
import { SPACE } from '@/lib/theme/tokens';
import { DayHeading } from './DayHeading';
import { EntryRow, openEntry } from './EntryRow';
import { SwipeToDelete } from './SwipeToDelete';

/** One line of a list grouped by day: a heading, or a row that can be swiped away or selected. */
export function DayItemView({
  item,
  ledger,
  selection,
}: {
  item: DayItem;
  ledger: Ledger;
  selection?: Pick<EntrySelection, 'ids' | 'toggle'>;
}): ReactNode {
  if (item.kind === 'day') return <DayHeading ledger={ledger} date={item.date} netMinor={item.netMinor} />;
  const { entry, first, last } = item;
  return (
    <ListedEntry
      entry={entry}
      first={first}
      last={last}
      ledger={ledger}
      selected={selection?.ids?.has(entry.id)}
      onToggle={selection?.toggle}
    />
  );
}

interface EntryProps {
  entry: Transaction;
  ledger: Ledger;
  first: boolean;
  last: boolean;
  selected?: boolean;
  onToggle?: (id: string) => void;
}

// Each query makes new objects, also of the entries that have not changed.
const ListedEntry = memo(function ListedEntry({
  entry,
  ledger,
  first,
  last,
  selected,
  onToggle,
}: EntryProps) {
  const writable = useReadOnlyReason(ledger) === null;
  const deleteEntry = useDeleteEntry();
  const remove = (): void => void deleteEntry(entry).catch(showError);
  const toggle = writable && onToggle ? () => onToggle(entry.id) : undefined;
  const selecting = selected !== undefined;
  return (
    <View style={last && styles.lastOfDay}>
      <GroupSlice first={first} last={last}>
        <SwipeToDelete enabled={writable && !selecting} onDelete={remove}>
          {(isAside) => (
            <EntryRow
              entry={entry}
              ledger={ledger}
              selected={selected}
              onPress={selecting ? toggle : () => isAside() || openEntry(entry)}
              onLongPress={toggle}
            />
          )}
        </SwipeToDelete>
      </GroupSlice>
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({ lastOfDay: { paddingBottom: SPACE.between } });
