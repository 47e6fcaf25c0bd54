import { foldText } from '@cashflow/core/text/fold';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SPACE } from '@/lib/theme/tokens';
import { Group, GroupSlice } from './Group';
import { Row, type RowProps } from './Row';
import { SearchBox } from './SearchBox';
import type { Choice } from './Segmented';
import { Sheet } from './Sheet';
import { Empty } from './States';

export interface Option<T> extends Choice<T>, Pick<RowProps, 'subtitle' | 'icon' | 'iconColor' | 'leading'> {}

interface Props<T> {
  open: boolean;
  onClose: () => void;
  title: string;
  options: readonly Option<T>[];
  value?: T;
  onChange: (value: T) => void;
}

const SEARCH_FROM = 10;

/** Picks one option and closes. A long list gets a search box. */
export function OptionSheet<T extends string | null>({
  open,
  onClose,
  title,
  options,
  value,
  onChange,
}: Props<T>): ReactNode {
  const searchable = options.length >= SEARCH_FROM;
  const renderOption = ({ value: own, label, ...row }: Option<T>): ReactNode => (
    <Row
      key={own}
      title={label}
      selected={own === value}
      onPress={() => {
        onClose();
        onChange(own);
      }}
      {...row}
    />
  );
  return (
    <Sheet open={open} onClose={onClose} title={title} tall={searchable}>
      {searchable ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        <Group>{options.map(renderOption)}</Group>
      )}
    </Sheet>
  );
}

function SearchableOptions<T>({
  options,
  renderOption,
}: {
  options: readonly Option<T>[];
  renderOption: (option: Option<T>) => ReactNode;
}): ReactNode {
  const [search, setSearch] = useState('');
  const wanted = foldText(search.trim());
  const isExact = ({ label, subtitle = '' }: Option<T>): number =>
    Number([label, subtitle].map(foldText).includes(wanted));
  const matches = wanted
    ? options
        .filter(({ label, subtitle = '' }) => foldText(`${label} ${subtitle}`).includes(wanted))
        .sort((a, b) => isExact(b) - isExact(a))
    : options;
  return (
    <>
      <View style={styles.search}>
        <SearchBox label="Search" value={search} onChange={setSearch} />
      </View>
      <FlatList
        data={matches}
        keyExtractor={({ value }) => String(value)}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={<Empty icon="magnify" title="Nothing matches" message="Try fewer letters." />}
        renderItem={({ item, index }) => (
          <GroupSlice first={index === 0} last={index === matches.length - 1}>
            {renderOption(item)}
          </GroupSlice>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.screen, paddingTop: 4, paddingBottom: SPACE.between },
  list: { paddingHorizontal: SPACE.screen, paddingBottom: SPACE.screen },
});
