import type { SkippedRow } from '@cashflow/core/statements/replies';
import { countOf } from '@cashflow/core/text/plural';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { GroupSlice } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { SPACE } from '@/lib/theme/tokens';

/** `count` is more than the rows given when a preview lists only the first of them. */
export function SkippedRows({
  rows,
  count = rows.length,
}: {
  rows: SkippedRow[];
  count?: number;
}): ReactNode {
  const [open, setOpen] = useState(false);
  const first = rows.find(({ isRoutine }) => !isRoutine) ?? rows[0];
  if (!first) return null;
  const isRoutine = first.isRoutine && count === rows.length;
  return (
    <>
      <Banner
        tone={isRoutine ? 'info' : 'warning'}
        title={`${countOf(count, 'row')} ${isRoutine ? 'moved no money' : 'skipped'}`}
        message={`Row ${first.row}: ${first.reason}`}
        action={{ label: 'Show all', onPress: () => setOpen(true) }}
      />
      <Sheet
        tall
        open={open}
        onClose={() => setOpen(false)}
        title={count > rows.length ? `First ${countOf(rows.length, 'skipped row')}` : 'Skipped rows'}
      >
        <FlatList
          data={rows}
          keyExtractor={({ row }) => String(row)}
          contentContainerStyle={styles.list}
          renderItem={({ item: { row, reason, text }, index }) => (
            <GroupSlice first={index === 0} last={index === rows.length - 1}>
              <Row title={`Row ${row}: ${reason}`} subtitle={text} />
            </GroupSlice>
          )}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ list: { padding: SPACE.screen, paddingTop: 4 } });
