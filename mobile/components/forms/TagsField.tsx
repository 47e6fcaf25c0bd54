import { withTagNames, type TypedTags } from '@cashflow/core/transactions/tagging';
import { foldText, sameName } from '@cashflow/core/text/fold';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/lib/theme/tokens';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Input, type InputProps } from '@/components/ui/Input';
import { FieldFrame } from './FieldFrame';
import type { Bound } from './useZodForm';

interface RowProps {
  /** The ledger's tags, which are offered as the user types. */
  known: readonly { name: string }[];
  value: TypedTags;
  onChange: (value: TypedTags) => void;
  onFocus?: () => void;
  inputRef?: InputProps['ref'];
  error?: string;
}

const MAX_SUGGESTIONS = 8;

function TagsRow({
  known,
  value: { names, draft },
  onChange,
  onFocus,
  inputRef,
  error,
}: RowProps): ReactNode {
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
          ref={inputRef}
          aria-label="Tags"
          placeholder="Add a tag"
          value={draft}
          onChangeText={(text) => (text.includes(',') ? commit(text) : onChange({ names, draft: text }))}
          onSubmitEditing={() => commit(draft)}
          onFocus={onFocus}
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

export function TagsField<Typed extends FieldValues, Parsed>({
  control,
  name,
  ...row
}: Bound<Typed, Parsed> & Pick<RowProps, 'known' | 'onFocus'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TagsRow
      inputRef={field.ref}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.tight,
    marginVertical: -4,
  },
  input: { flexGrow: 1, flexBasis: 100 },
});
