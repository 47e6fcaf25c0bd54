import type { Category, Direction } from '@cashflow/core/model/rows';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { LedgerPill } from '@/components/ledgers/LedgerPill';
import { ReadOnlyNotice } from '@/components/ledgers/ReadOnlyNotice';
import { Group } from '@/components/ui/Group';
import { Note } from '@/components/ui/Note';
import { ReorderList } from '@/components/ui/ReorderList';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Segmented } from '@/components/ui/Segmented';
import { Empty } from '@/components/ui/States';
import { useCurrentLedger, useReadOnlyReason, useRecords } from '@/hooks/useLedgers';
import { showError } from '@/lib/feedback/toast';
import { KIND_OPTIONS } from './kinds';
import { useCategoryWrites } from './useCategoryWrites';

export function CategoryManager(): ReactNode {
  const ledger = useCurrentLedger();
  const categories = useRecords(ledger.id, 'category');
  const { reorder } = useCategoryWrites(ledger.id);
  const editable = !useReadOnlyReason(ledger);
  const [kind, setKind] = useState<Direction>('expense');
  const [wantsReorder, setWantsReorder] = useState(false);
  const inUse = categories.filter((category) => category.kind === kind && !category.archived);
  const archived = categories.filter((category) => category.kind === kind && category.archived);
  const canReorder = editable && inUse.length > 1;
  const reordering = canReorder && wantsReorder;

  const add = {
    label: 'Add category',
    onPress: () => router.push({ pathname: '/ledger/category/new', params: { kind } }),
  };
  const rowOf = ({ id, name, icon, color }: Category): ReactNode => (
    <Row
      key={id}
      title={name}
      icon={icon}
      iconColor={color}
      onPress={() => router.push(editable ? `/ledger/category/${id}` : `/category/${id}`)}
    />
  );
  const saveOrder = (order: Category[]): void => void reorder(order).catch(showError);

  return (
    <Screen
      title="Categories"
      accessory={<LedgerPill />}
      add={editable && !reordering && inUse.length > 0 && add}
    >
      <ReadOnlyNotice />
      <Segmented label="Kind" options={KIND_OPTIONS} value={kind} onChange={setKind} />
      {inUse.length === 0 ? (
        <Empty icon="shape-outline" title={`No ${kind} categories`} action={editable ? add : undefined} />
      ) : (
        <>
          <SectionHeading
            title="In use"
            action={
              canReorder
                ? { label: reordering ? 'Done' : 'Reorder', onPress: () => setWantsReorder(!reordering) }
                : undefined
            }
          />
          {reordering ? (
            <ReorderList key={ledger.id + kind} items={inUse} onChange={saveOrder} />
          ) : (
            <Group key={ledger.id + kind} fold={{ after: 210, each: 65 }}>
              {inUse.map(rowOf)}
            </Group>
          )}
        </>
      )}
      {archived.length > 0 && (
        <>
          <SectionHeading title="Archived" />
          <Group>{archived.map(rowOf)}</Group>
          <Note>These keep their transactions and trends, and are not offered for new ones.</Note>
        </>
      )}
    </Screen>
  );
}
