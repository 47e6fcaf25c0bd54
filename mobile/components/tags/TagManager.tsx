import type { Tag } from '@cashflow/core/model/rows';
import { foldText } from '@cashflow/core/text/fold';
import { countOf } from '@cashflow/core/text/plural';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { LedgerPill } from '@/components/ledgers/LedgerPill';
import { ReadOnlyNotice } from '@/components/ledgers/ReadOnlyNotice';
import { GroupSlice } from '@/components/ui/Group';
import { ListScreen } from '@/components/ui/ListScreen';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { Empty } from '@/components/ui/States';
import { useCurrentLedger, useReadOnlyReason, useRecords } from '@/hooks/useLedgers';
import { transactionsHref } from '@/lib/transactions/filterParams';
import { useTagUse } from './useTagUse';

const SEARCH_FROM = 10;

export function TagManager(): ReactNode {
  const ledger = useCurrentLedger();
  const tags = useRecords(ledger.id, 'tag');
  const use = useTagUse(ledger.id);
  const editable = !useReadOnlyReason(ledger);
  const [search, setSearch] = useState('');
  const searchable = tags.length >= SEARCH_FROM;
  const shown = searchable
    ? tags.filter(({ name }) => foldText(name).includes(foldText(search.trim())))
    : tags;

  if (tags.length === 0) {
    return (
      <Screen title="Tags" accessory={<LedgerPill />}>
        <ReadOnlyNotice />
        <Empty
          icon="tag-outline"
          title="No tags yet"
          message="Tags group spending across categories, such as a trip or a project. Type one on any transaction."
        />
      </Screen>
    );
  }
  return (
    <ListScreen<Tag>
      title="Tags"
      accessory={<LedgerPill />}
      list={{
        data: shown,
        extraData: use,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item: { id, name }, index }) => (
          <GroupSlice first={index === 0} last={index === shown.length - 1}>
            <Row
              icon="tag-outline"
              title={name}
              subtitle={use ? countOf(use[id] ?? 0, 'transaction') : ' '}
              onPress={() => router.push(editable ? `/ledger/tag/${id}` : transactionsHref({ tagId: id }))}
            />
          </GroupSlice>
        ),
      }}
    >
      <ReadOnlyNotice />
      {searchable && <SearchBox label="Search tags" value={search} onChange={setSearch} />}
      {shown.length === 0 && <Empty icon="magnify" title="No tag matches" message="Try fewer letters." />}
    </ListScreen>
  );
}
