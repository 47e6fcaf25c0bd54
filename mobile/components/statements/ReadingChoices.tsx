import {
  COLUMN_LABELS,
  COLUMN_ROLES,
  NO_COLUMN,
  type StatementChoices,
} from '@cashflow/core/statements/choices';
import type { StatementPreview } from '@cashflow/core/statements/replies';
import { useState, type ReactNode } from 'react';
import { OptionRow } from '@/components/forms/OptionField';
import { Group } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { withColumn } from '@/lib/statements/corrections';

const CONVENTIONS = [
  {
    choice: 'spending',
    label: 'Spending is',
    options: {
      negative: 'Negative',
      positive: 'Positive',
      labels: 'Told by its label',
      words: 'All but pay and refunds',
      balance: 'What lowers the balance',
      debt: 'What raises the balance',
    },
  },
  {
    choice: 'dateOrder',
    label: 'Dates start with',
    options: { dmy: 'The day', mdy: 'The month', ymd: 'The year' },
  },
  { choice: 'decimalMark', label: 'Decimals follow', options: { point: 'A point', comma: 'A comma' } },
  { choice: 'oddRows', label: 'Unusual rows are', options: { import: 'Imported', skip: 'Left out' } },
] as const;

const REUSED: Partial<Record<keyof StatementChoices, string>> = {
  spending: 'the sign of spending',
  dateOrder: 'the order of dates',
  decimalMark: 'the decimal mark',
  oddRows: 'the answer on unusual rows',
};

/** These need a column that most files lack. */
const ONLY_WHEN_ASKED = ['labels', 'words', 'balance', 'debt'];

/** An answer that names a label, as "3=C" and "skip:5=HOLD" do, is not among the fixed ones. */
function optionsOf(names: Record<string, string>, current = ''): { value: string; label: string }[] {
  const fixed = Object.entries(names)
    .filter(([value]) => value === current || !ONLY_WHEN_ASKED.includes(value))
    .map(([value, label]) => ({ value, label }));
  const label = /^\d/.test(current) ? `Told by column ${parseInt(current, 10)}` : 'As you answered';
  return current in names ? fixed : [{ value: current, label }, ...fixed];
}

interface Props {
  preview: StatementPreview;
  onChange: (choices: StatementChoices) => void;
}

export function ReadingChoices({ preview: { columns, choices, reading }, onChange }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const conventions = CONVENTIONS.filter(({ choice }) => choices[choice]);
  if (columns.length + conventions.length === 0) return null;
  const reused = [...new Set(reading.reused.map((choice) => REUSED[choice] ?? 'columns'))];
  const columnOptions = [
    ...columns.map(({ number, heading, example }) => ({
      value: String(number),
      label: heading || `Column ${number}`,
      subtitle: example,
    })),
    { value: NO_COLUMN, label: 'Not used' },
  ];

  return (
    <Group>
      <Row
        icon="table-column"
        title={columns.length > 0 ? 'Correct the columns' : 'Correct the reading'}
        subtitle={
          reused.length > 0
            ? `Reused from this account’s last file: ${reused.join(', ')}`
            : 'Remembered for this account’s next file'
        }
        aria-expanded={open}
        trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} size={20} tone="muted" />}
        onPress={() => setOpen(!open)}
      />
      {open &&
        conventions.map(({ choice, label, options }) => (
          <OptionRow
            key={choice}
            label={label}
            options={optionsOf(options, choices[choice])}
            value={choices[choice] ?? null}
            onChange={(value) => onChange({ [choice]: value })}
          />
        ))}
      {open &&
        columns.length > 0 &&
        COLUMN_ROLES.map((role) => (
          <OptionRow
            key={role}
            label={COLUMN_LABELS[role]}
            options={columnOptions}
            value={choices[role] ?? NO_COLUMN}
            onChange={(column) => onChange(withColumn(choices, role, column))}
          />
        ))}
    </Group>
  );
}
