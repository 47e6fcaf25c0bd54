import { isShared } from '@cashflow/core/sharing/members';
import type { ReactNode } from 'react';
import { Button, ButtonPair } from '@/components/ui/Button';
import { DateRow } from '@/components/forms/DateField';
import { OptionRow } from '@/components/forms/OptionField';
import { categoryOptions, namedOptions } from '@/components/forms/options';
import { Group } from '@/components/ui/Group';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import { useBook } from '@/hooks/useLedgers';
import type { TransactionFilter } from '@/lib/db/transactionFilter';
import { NO_FILTER } from '@/lib/transactions/filterParams';
import { UNCATEGORISED } from '@/lib/transactions/wording';
import type { FilterProps } from './FilterBar';
import { STATUS_LABELS, TYPE_LABELS } from './filterWords';

const ANY = 'any';
const optionsOf = (labels: Record<string, string>): { value: string; label: string }[] =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));
const any = { value: ANY, label: 'Any' };

/** Each choice applies at once. */
export function FilterSheet({
  open,
  onClose,
  ledger,
  filter,
  onChange,
}: FilterProps & { open: boolean; onClose: () => void }): ReactNode {
  const { category, tag, account } = useBook(ledger.id).rows;
  const { from, to } = filter;
  const bind = <T extends string | null>(
    part: keyof TransactionFilter,
  ): { value: T; onChange: (value: T) => void } => ({
    value: (filter[part] === undefined ? ANY : filter[part]) as T,
    onChange: (value) => onChange({ [part]: value === ANY ? undefined : value }),
  });

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title="Filters"
      footer={
        <ButtonPair secondary={{ label: 'Clear all', onPress: () => onChange(NO_FILTER) }}>
          <Button label="Done" onPress={onClose} />
        </ButtonPair>
      }
    >
      <Segmented
        label="Type"
        options={optionsOf({ [ANY]: 'All', ...TYPE_LABELS })}
        {...bind<string>('type')}
      />
      <Group>
        <OptionRow
          label="Category"
          options={[any, ...categoryOptions(category), { value: null, label: UNCATEGORISED }]}
          {...bind('categoryId')}
        />
        {tag.length > 0 && <OptionRow label="Tag" options={[any, ...namedOptions(tag)]} {...bind('tagId')} />}
        {account.length > 0 && (
          <OptionRow label="Account" options={[any, ...namedOptions(account)]} {...bind('accountId')} />
        )}
        {isShared(ledger) && (
          <OptionRow
            label="Added by"
            options={[any, ...optionsOf(ledger.memberNames)]}
            {...bind('createdBy')}
          />
        )}
        <OptionRow
          label="Status"
          options={optionsOf({ [ANY]: 'Posted, pending and transfers', ...STATUS_LABELS })}
          {...bind('status')}
        />
      </Group>
      <Group>
        <DateRow
          label="From"
          placeholder="The beginning"
          value={from ?? null}
          max={to}
          onChange={(date) => onChange({ from: date })}
          onClear={() => onChange({ from: undefined })}
        />
        <DateRow
          label="To"
          placeholder="No end"
          value={to ?? null}
          min={from}
          onChange={(date) => onChange({ to: date })}
          onClear={() => onChange({ to: undefined })}
        />
      </Group>
    </Sheet>
  );
}
