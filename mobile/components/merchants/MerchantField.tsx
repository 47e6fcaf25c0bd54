import { merchantFieldsIn, type TypedMerchant } from '@cashflow/core/merchants/suggestions';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { TransactionAvatar } from '@/components/transactions/TransactionAvatar';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Row } from '@/components/ui/Row';
import { useBook } from '@/hooks/useLedgers';
import type { KnownMerchant } from '@/lib/db/merchantQueries';
import { SPACE } from '@/lib/theme/tokens';
import { useMerchantSuggestions } from './useMerchantSuggestions';

interface Props {
  ledgerId: string;
  value: TypedMerchant;
  /** `known` is given when the text names a merchant that the ledger or the catalogue has. */
  onChange: (value: TypedMerchant, known?: KnownMerchant) => void;
  onFocus: () => void;
  /** The suggestions may have changed, and need to be in view. */
  onSuggest: () => void;
  hint?: string;
  error?: string;
}

/** A name, with merchants suggested under it as the user types. */
export function MerchantField({
  ledgerId,
  value,
  onChange,
  onFocus,
  onSuggest,
  ...labels
}: Props): ReactNode {
  const { categoriesById } = useBook(ledgerId);
  // Not closed on blur, which in a browser comes before the tap on a suggestion.
  const [isOpen, setOpen] = useState(false);
  const { suggestions, ownCalled } = useMerchantSuggestions(ledgerId, value.text, isOpen);
  const offered = isOpen
    ? suggestions.filter(({ merchantKey }) => merchantKey !== value.picked?.merchantKey)
    : [];

  const set = (text: string, known?: KnownMerchant): void =>
    onChange({ text, picked: known ? merchantFieldsIn(known) : null }, known);
  function pick(merchant: KnownMerchant): void {
    set(merchant.merchantName, merchant);
    setOpen(false);
    Keyboard.dismiss();
  }

  return (
    <View onLayout={() => isOpen && onSuggest()}>
      <FieldFrame label="Merchant" {...labels}>
        <View style={styles.line}>
          {value.picked?.merchantKey ? (
            <TransactionAvatar transaction={{ ...value.picked, ledgerId, categoryId: null }} size={26} />
          ) : null}
          <Input
            aria-label="Merchant"
            aria-invalid={!!labels.error}
            placeholder="Who was it with?"
            value={value.text}
            onChangeText={(text) => {
              setOpen(true);
              set(text, ownCalled(text));
              onSuggest();
            }}
            onFocus={() => {
              setOpen(value.text === '');
              onFocus();
            }}
            onSubmitEditing={() => setOpen(false)}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
            style={styles.input}
          />
          {value.text !== '' && (
            <IconButton icon="close" tone="muted" label="No merchant" onPress={() => set('')} />
          )}
        </View>
      </FieldFrame>
      {offered.map((merchant) => (
        <Row
          key={merchant.merchantKey}
          title={merchant.merchantName}
          value={categoriesById.get(merchant.categoryId ?? '')?.name}
          leading={<TransactionAvatar transaction={merchant} size={30} badge={false} />}
          trailing={null}
          onPress={() => pick(merchant)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The input is a full touch target, which reaches into the space around its line.
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    marginVertical: -10,
    marginRight: -10,
  },
  input: { flex: 1 },
});
