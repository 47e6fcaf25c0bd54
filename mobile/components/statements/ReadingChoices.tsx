import {
  COLUMN_LABELS,
  COLUMN_ROLES,
  NO_COLUMN,
  type StatementChoices,
} from '@cashflow/core/statements/choices';
import type { StatementPreview } from '@cashflow/core/statements/replies';
import { useState, type ReactNode } from 'react';
import { OptionRow } from '@/components/ui/form/OptionField';
import { Group } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { withColumn } from '@/lib/statements/corrections';

const CONVENTIONS = [
  { choice: 'spending', label: 'Spending is', options: { negative: 'Negative', positive: 'Positive' } },
  {
    choice: 'dateOrder',
    label: 'Dates start with',
    options: { dmy: 'The day', mdy: 'The month', ymd: 'The year' },
  },
  { choice: 'decimalMark', label: 'Decimals follow', options: { point: 'A point', comma: 'A comma' } },
] as const;

interface Props {
  preview: StatementPreview;
  onChange: (choices: StatementChoices) => void;
}

export function ReadingChoices({ preview: { columns, choices }, onChange }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  if (columns.length === 0) return null;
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
        title="Correct the columns"
        subtitle="Remembered for the next file like this one"
        aria-expanded={open}
        trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} size={20} tone="muted" />}
        onPress={() => setOpen(!open)}
      />
      {CONVENTIONS.filter(({ choice }) => open && choices[choice]).map(({ choice, label, options }) => (
        <OptionRow
          key={choice}
          label={label}
          options={Object.entries(options).map(([value, name]) => ({ value, label: name }))}
          value={choices[choice] ?? null}
          onChange={(value) => onChange({ [choice]: value })}
        />
      ))}
      {open &&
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
