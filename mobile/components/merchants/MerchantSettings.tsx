import { isCorrected, NO_CORRECTION } from '@cashflow/core/merchants/choices';
import type { Direction } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { OptionRow } from '@/components/ui/form/OptionField';
import { categoryOptions } from '@/components/ui/form/options';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { useRecords } from '@/hooks/useLedgers';
import { useCorrection } from '@/hooks/useMerchants';
import { showError, showUndo } from '@/lib/feedback/toast';
import { MerchantTransferRow } from './MerchantTransferRow';
import { useCorrectMerchant } from './useCorrectMerchant';

const AUTOMATIC = { value: null, label: 'Automatic', icon: 'auto-fix', iconColor: '#64748B' };

interface Props {
  ledgerId: string;
  merchantKey: string;
  type: Direction;
}

/** The usual category, and the way back from every correction. */
export function MerchantSettings({ ledgerId, merchantKey, type }: Props): ReactNode {
  const correct = useCorrectMerchant(ledgerId, merchantKey);
  const { catalogueId, name, useCategoryIcon, categoryId } = useCorrection(ledgerId, merchantKey);
  const present = { catalogueId, name, useCategoryIcon, categoryId };
  const categories = useRecords(ledgerId, 'category').filter(
    (category) => category.id === categoryId || (category.kind === type && !category.archived),
  );
  const reset = (): Promise<void> =>
    correct(NO_CORRECTION).then(() => showUndo('Merchant reset', () => correct(present)), showError);

  return (
    <Group>
      <OptionRow<string | null>
        label="Usual category"
        hint="For new transactions, and past ones unless you or a file chose another category."
        options={[AUTOMATIC, ...categoryOptions(categories)]}
        value={categoryId}
        onChange={(chosen) => void correct({ categoryId: chosen }).catch(showError)}
      />
      <MerchantTransferRow ledgerId={ledgerId} merchantKey={merchantKey} />
      {isCorrected({ ...NO_CORRECTION, ...present }) && (
        <Row
          icon="restore"
          title="Reset name, logo and category"
          trailing={null}
          onPress={() => void reset()}
        />
      )}
    </Group>
  );
}
