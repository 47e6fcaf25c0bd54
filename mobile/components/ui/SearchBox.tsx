import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/lib/theme/tokens';
import { hasLargeText } from '@/lib/theme/typography';
import { themedStyles } from '@/lib/theme/useColors';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchBox({ label, value, onChange, autoFocus }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Icon name="magnify" size={20} tone="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={hasLargeText() ? 'Search' : label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close-circle" label="Clear search" tone="muted" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    paddingLeft: SPACE.rowX,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  input: { flex: 1 },
}));
