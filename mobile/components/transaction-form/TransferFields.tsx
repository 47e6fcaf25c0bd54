import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { View } from 'react-native';
import type { TransactionForm } from './transactionForm';

const WAYS = [
  { type: 'expense', title: 'Moved out', icon: 'arrow-top-right' },
  { type: 'income', title: 'Moved in', icon: 'arrow-bottom-left' },
] as const;

export function TransferFields({ form: { control } }: { form: TransactionForm }): ReactNode {
  const { field } = useController({ control, name: 'type' });
  return (
    <>
      <Text variant="caption" tone="muted" align="center">
        Money between your own accounts, such as savings or a card repayment, is neither income nor spending.
      </Text>
      <View role="radiogroup" aria-label="Direction">
        <Group>
          {WAYS.map(({ type, ...row }) => (
            <Row key={type} {...row} selected={field.value === type} onPress={() => field.onChange(type)} />
          ))}
        </Group>
      </View>
    </>
  );
}
