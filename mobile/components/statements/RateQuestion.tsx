import { typedRate } from '@cashflow/core/model/rateField';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/forms/TextField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Group } from '@/components/ui/Group';
import { DEVICE_LOCALE } from '@/lib/locale/device';
import { SPACE } from '@/lib/theme/tokens';

const rule = z.object({ rate: typedRate(DEVICE_LOCALE) });

export function RateQuestion({
  from,
  to,
  onAnswer,
}: {
  from: string;
  to: string;
  onAnswer: (rate: string) => void;
}): ReactNode {
  const form = useZodForm(rule, { rate: '' });
  const submit = (): void => void form.handleSubmit(({ rate }) => onAnswer(rate))();
  return (
    <Group>
      <TextField
        control={form.control}
        name="rate"
        label={`Rate: 1 ${from} in ${to}`}
        placeholder="Your rate"
        inputMode="decimal"
        autoComplete="off"
        onSubmitEditing={submit}
      />
      <View style={styles.button}>
        <Button label="Use this rate" onPress={submit} />
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({ button: { padding: SPACE.rowX } });
