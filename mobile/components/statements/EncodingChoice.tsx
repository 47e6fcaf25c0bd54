import { ENCODING_LABELS, type StatementChoices, type TextEncoding } from '@cashflow/core/statements/choices';
import type { ReactNode } from 'react';
import { OptionRow } from '@/components/forms/OptionField';
import { Group } from '@/components/ui/Group';

const OPTIONS = Object.entries(ENCODING_LABELS).map(([value, label]) => ({
  value: value as TextEncoding,
  label,
}));

interface Props {
  /** What the file was read as. */
  encoding: TextEncoding | null;
  /** The user picked it. */
  isChosen: boolean;
  onChange: (choices: StatementChoices) => void;
}

/** Shown only where the encoding was a guess: a Unicode file cannot be mistaken for another. */
export function EncodingChoice({ encoding, isChosen, onChange }: Props): ReactNode {
  if (!encoding || (encoding.startsWith('utf') && !isChosen)) return null;
  return (
    <Group>
      <OptionRow
        label="Letters"
        hint="Pick another if names look garbled."
        options={OPTIONS}
        value={encoding}
        onChange={(picked) => onChange({ encoding: picked })}
      />
    </Group>
  );
}
