import { decimalsOf } from '@cashflow/core/money/currencies';
import { restOf } from '@cashflow/core/transactions/parts';
import { useEffect, useEffectEvent, type PropsWithChildren, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FieldError } from '@/components/forms/FieldFrame';
import { IconCircle } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Money } from '@/components/ui/Money';
import { Text } from '@/components/ui/Text';
import type { CategoryLook } from '@/hooks/useCategoryLook';
import { amountRule, amountText } from '@/lib/locale/money';
import { textScale } from '@/lib/theme/platformText';
import { SPACE, TOUCH, WRAPPING_ROW } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useColors';
import type { TransactionForm } from './transactionForm';

interface Props {
  form: TransactionForm;
  look: CategoryLook;
  currency: string;
}

/** The sheet that chose the category holds the focus until it has slid away. */
const SHEET_CLOSING_MS = 300;

function Line({
  look,
  caption,
  children,
}: PropsWithChildren<{ look: CategoryLook; caption?: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.category}>
        <IconCircle icon={look.icon} color={look.color} size={24} />
        <View style={styles.name}>
          <Text variant="strong">{look.name}</Text>
          {caption ? (
            <Text variant="caption" tone="muted">
              {caption}
            </Text>
          ) : null}
        </View>
      </View>
      <View style={styles.figure}>{children}</View>
    </View>
  );
}

/** What the parts leave for the transaction's own category, as they are typed. */
export function RestRow({ form: { control }, look, currency }: Props): ReactNode {
  const styles = useStyles();
  const [amount, parts] = useWatch({ control, name: ['amount', 'parts'] });
  const read = (text: string): number => amountRule(currency).safeParse(text).data ?? 0;
  const rest = restOf({
    amountMinor: read(amount),
    parts: parts.map((part) => ({ ...part, amountMinor: read(part.amount) })),
  });
  return (
    <View role="status" aria-label="The rest">
      <Line look={look} caption={rest < 0 ? 'The parts are too large' : 'The rest'}>
        <Money
          amountMinor={rest}
          currency={currency}
          tone={rest < 0 ? 'expense' : 'text'}
          style={styles.rest}
        />
      </Line>
    </View>
  );
}

interface PartProps extends Props {
  place: number;
  /** It was just added, and takes the keyboard. */
  isNew: boolean;
  onFocus: () => void;
  onRemove: () => void;
}

export function PartRow({ form, place, look, currency, isNew, onFocus, onRemove }: PartProps): ReactNode {
  const styles = useStyles();
  const name = `parts.${place}.amount` as const;
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name, rules: { deps: 'parts' } });
  const focus = useEffectEvent(() => form.setFocus(name));
  useEffect(() => {
    if (!isNew) return;
    const timer = setTimeout(() => focus(), SHEET_CLOSING_MS);
    return () => clearTimeout(timer);
  }, [isNew]);

  return (
    <View>
      <Line look={look}>
        <Input
          ref={ref}
          aria-label={`Part for ${look.name}`}
          aria-invalid={!!error}
          value={value}
          onChangeText={onChange}
          onFocus={onFocus}
          inputMode={decimalsOf(currency) === 0 ? 'numeric' : 'decimal'}
          placeholder={amountText(0, currency)}
          autoComplete="off"
          style={styles.input}
        />
        <IconButton icon="close" tone="muted" label={`Remove the part for ${look.name}`} onPress={onRemove} />
      </Line>
      {error && (
        <View style={styles.error}>
          <FieldError message={error.message} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: {
    ...WRAPPING_ROW,
    minHeight: TOUCH + SPACE.between,
    alignContent: 'center',
    gap: 4,
    paddingLeft: SPACE.rowX,
    paddingVertical: 6,
  },
  category: {
    flexGrow: 1,
    flexBasis: 136 * textScale(),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
  },
  name: { flex: 1 },
  figure: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center' },
  rest: { paddingRight: TOUCH + SPACE.tight },
  input: {
    width: 84 * textScale(),
    paddingHorizontal: SPACE.tight,
    borderRadius: SPACE.between,
    backgroundColor: colors.fill,
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
  },
  error: { paddingHorizontal: SPACE.rowX, paddingBottom: SPACE.tight },
}));
