import { correctedLogo, NO_CORRECTION, type Correction } from '@cashflow/core/merchants/choices';
import { catalogueIdField, nameField } from '@cashflow/core/model/fields';
import type { Transaction } from '@cashflow/core/model/rows';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { TransactionAvatar } from '@/components/transactions/TransactionAvatar';
import { FormPage } from '@/components/forms/FormPage';
import { SwitchField } from '@/components/forms/SwitchField';
import { TextField } from '@/components/forms/TextField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Group } from '@/components/ui/Group';
import { Note } from '@/components/ui/Note';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { useCorrection, useMerchantName } from '@/hooks/useMerchants';
import { SPACE } from '@/lib/theme/tokens';
import { CatalogueSheet } from './CatalogueSheet';
import { MerchantGate } from './MerchantGate';
import { useCorrectMerchant } from './useCorrectMerchant';

const schema = z.object({
  name: nameField(80),
  catalogueId: catalogueIdField.nullable(),
  useCategoryIcon: z.boolean(),
});

export function CorrectionScreen({ merchantKey }: { merchantKey: string }): ReactNode {
  return (
    <MerchantGate merchantKey={merchantKey}>
      {(typical) => <CorrectionForm merchantKey={merchantKey} typical={typical} />}
    </MerchantGate>
  );
}

function CorrectionForm({ merchantKey, typical }: { merchantKey: string; typical: Transaction }): ReactNode {
  const ledger = useCurrentLedger();
  const correct = useCorrectMerchant(ledger.id, merchantKey);
  const { catalogueId, useCategoryIcon } = useCorrection(ledger.id, merchantKey);
  const name = useMerchantName(typical) ?? '';
  const [opened] = useState({ name, catalogueId, useCategoryIcon });
  const form = useZodForm(schema, opened);
  const draft = { ...NO_CORRECTION, ...useWatch({ control: form.control }) };
  const [isPicking, setPicking] = useState(false);

  async function save(values: z.output<typeof schema>): Promise<void> {
    // Only what changed, so that another member's change to the other fields survives.
    const changed = Object.entries(values).filter(
      ([field, value]) => value !== opened[field as keyof typeof opened],
    );
    if (changed.length === 0) return;
    const fields: Partial<Correction> = Object.fromEntries(changed);
    await correct(fields);
  }

  const preview = {
    ...typical,
    merchantKey: null,
    merchantName: draft.name,
    merchantLogoUrl: correctedLogo(typical.merchantLogoUrl, draft),
  };
  return (
    <FormPage form={form} title="Edit merchant" onSubmit={save}>
      <View style={styles.preview}>
        <TransactionAvatar transaction={preview} size={72} />
        <Text variant="caption" tone="muted" align="center">
          {typical.bankText ? `Your bank writes “${typical.bankText}”` : name}
        </Text>
      </View>
      <Group>
        <TextField control={form.control} name="name" label="Name" autoCapitalize="words" />
        <Row
          title="Pick another merchant"
          subtitle="Take its name and logo"
          onPress={() => setPicking(true)}
        />
        <SwitchField
          control={form.control}
          name="useCategoryIcon"
          label="Always use the category icon"
          hint={
            ledger.showMerchantLogos
              ? undefined
              : 'Logos are off for this whole ledger, in its bank settings.'
          }
        />
      </Group>
      <Note>Applies to past and future transactions in {ledger.name}.</Note>
      <CatalogueSheet
        open={isPicking}
        onClose={() => setPicking(false)}
        ledgerId={ledger.id}
        chosenId={draft.catalogueId ?? merchantKey}
        onChoose={(merchant) => {
          const options = { shouldDirty: true, shouldValidate: true };
          form.setValue('catalogueId', merchant.id === merchantKey ? null : merchant.id, options);
          form.setValue('name', merchant.name, options);
          form.setValue('useCategoryIcon', false, options);
        }}
      />
    </FormPage>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: SPACE.between, paddingVertical: SPACE.tight },
});
