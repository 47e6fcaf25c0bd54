import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconCircle } from '@/components/ui/Icon';
import { SearchBox } from '@/components/ui/SearchBox';
import { Empty } from '@/components/ui/States';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE, TOUCH } from '@/lib/theme/tokens';
import { searchIcons } from './iconSearch';

interface Props {
  value: string;
  color: string;
  onChange: (icon: string) => void;
}

export const iconLabel = (icon: string): string =>
  icon.replaceAll('-', ' ').replace(/^./, (first) => first.toUpperCase());

export function IconGrid({ value, color, onChange }: Props): ReactNode {
  const [search, setSearch] = useState('');
  const icons = searchIcons(search, Object.keys(MaterialCommunityIcons.glyphMap));
  return (
    <>
      <View style={styles.search}>
        <SearchBox label="Search icons" value={search} onChange={setSearch} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled">
        {icons.length === 0 && <Empty icon="magnify" title="No icon matches" message="Try a simpler word." />}
        <View role="radiogroup" aria-label="Icons" style={styles.grid}>
          {icons.map((icon) => (
            <Touchable
              key={icon}
              role="radio"
              aria-label={iconLabel(icon)}
              aria-checked={icon === value}
              onPress={() => onChange(icon)}
              style={styles.cell}
            >
              <IconCircle icon={icon} color={color} size={TOUCH} solid={icon === value} />
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.screen, paddingTop: 4, paddingBottom: SPACE.tight },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACE.between,
    paddingBottom: SPACE.screen,
  },
  cell: { width: '16.66%', alignItems: 'center', paddingVertical: 6 },
});
