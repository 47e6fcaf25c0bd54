import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { outlined } from '@/lib/theme/surfaces';
import { RADIUS, TOUCH } from '@/lib/theme/tokens';
import { hasLargeText } from '@/lib/theme/typography';
import { useColors } from '@/lib/theme/useColors';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchBox({ label, value, onChange, autoFocus }: Props): ReactNode {
  const colors = useColors();
  const input = useRef<TextInput>(null);
  const clear = (
    <IconButton icon="close-circle" label="Clear search" tone="muted" onPress={() => onChange('')} />
  );
  return (
    <Searchbar
      ref={input}
      role="searchbox"
      aria-label={label}
      placeholder={hasLargeText() ? 'Search' : label}
      placeholderTextColor={colors.muted}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={200}
      icon={() => <Icon name="magnify" tone="muted" />}
      searchAccessibilityLabel="Start typing"
      onIconPress={() => input.current?.focus()}
      // Paper's own clear button stays in the tab order while it is invisible.
      right={() => value !== '' && clear}
      style={{ ...outlined(colors), borderRadius: RADIUS }}
      inputStyle={{ minHeight: TOUCH, flexShrink: 1, color: colors.text }}
    />
  );
}
