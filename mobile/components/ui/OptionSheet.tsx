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

export interface OptionsProps<T> {
  open: boolean;
  onClose: () => void;
  title: string;
  options: readonly Option<T>[];
  value?: T;
  onChange: (value: T) => void;
}

const SEARCH_FROM = 10;

export function optionRow<T>({ value, label, ...row }: Option<T>, choice: OptionsProps<T>): ReactNode {
  function choose(): void {
    choice.onClose();
    choice.onChange(value);
  }
  return (
    <Row key={String(value)} title={label} selected={value === choice.value} onPress={choose} {...row} />
  );
}

/** Picks one option and closes. A long list gets a search box. */
export function OptionSheet<T extends string | null>(props: OptionsProps<T>): ReactNode {
  const searchable = props.options.length >= SEARCH_FROM;
  return (
    <Sheet open={props.open} onClose={props.onClose} title={props.title} tall={searchable}>
      {searchable ? <SearchableOptions {...props} /> : <FewOptions {...props} />}
    </Sheet>
  );
}

// A component of its own, so that a closed sheet builds no rows.
function FewOptions<T>(props: OptionsProps<T>): ReactNode {
  return <Group>{props.options.map((option) => optionRow(option, props))}</Group>;
}

function SearchableOptions<T>(props: OptionsProps<T>): ReactNode {
  const { options } = props;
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
            {optionRow(item, props)}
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
