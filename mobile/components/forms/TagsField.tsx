import { withTagNames, type TypedTags } from '@cashflow/core/transactions/tagging';
import { foldText, sameName } from '@cashflow/core/text/fold';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, WRAPPING_ROW } from '@/lib/theme/tokens';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Input, type InputProps } from '@/components/ui/Input';
import { bound } from './bound';
import { FieldFrame } from './FieldFrame';

interface RowProps extends Pick<InputProps, 'ref' | 'onFocus'> {
  /** The ledger's tags, which are offered as the user types. */
  known: readonly { name: string }[];
  value: TypedTags;
  onChange: (value: TypedTags) => void;
  error?: string;
}

const MAX_SUGGESTIONS = 8;

function TagsRow({ known, value: { names, draft }, onChange, error, ...input }: RowProps): ReactNode {
  const typed = foldText(draft.replace(/^\s*#/, '').trim());
  const suggestions = known
    .map(({ name }) => name)
    .filter((name) => foldText(name).includes(typed) && !names.some((held) => sameName(held, name)))
    .sort((a, b) => foldText(a).indexOf(typed) - foldText(b).indexOf(typed))
    .slice(0, MAX_SUGGESTIONS);
  const commit = (text: string): void => onChange({ names: withTagNames(names, text), draft: '' });

  return (
    <FieldFrame label="Tags" error={error}>
      <View style={styles.line}>
        {names.map((name) => (
          <Chip
            key={name}
            selected
            role="button"
            label={name}
            trailingIcon="close"
            aria-label={`Remove tag ${name}`}
            onPress={() => onChange({ names: names.filter((held) => held !== name), draft })}
          />
        ))}
        <Input
          {...input}
          aria-label="Tags"
          placeholder="Add a tag"
          value={draft}
          onChangeText={(text) => (text.includes(',') ? commit(text) : onChange({ names, draft: text }))}
          onSubmitEditing={() => commit(draft)}
          blurOnSubmit={draft === ''}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          style={styles.input}
        />
      </View>
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((name) => (
            <Chip
              key={name}
              icon="plus"
              label={name}
              aria-label={`Add tag ${name}`}
              onPress={() => onChange({ names: [...names, name], draft: '' })}
            />
          ))}
        </ChipRow>
      )}
    </FieldFrame>
  );
}

export const TagsField = bound(TagsRow, ({ ref, onChange }) => ({ ref, onChange }));

const styles = StyleSheet.create({
  line: { ...WRAPPING_ROW, columnGap: SPACE.tight, marginVertical: -4 },
  input: { flexGrow: 1, flexBasis: 100 },
});
