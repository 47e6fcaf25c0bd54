import { useState, type ReactNode } from 'react';
import { IconCircle } from '@/components/ui/Icon';
import { OptionSheet, type Option } from '@/components/ui/OptionSheet';
import { Touchable } from '@/components/ui/Touchable';
import { bound } from './bound';
import { FieldFrame, FieldValue, type FieldLabels } from './FieldFrame';

interface RowProps<T> extends FieldLabels {
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
  placeholder?: string;
}

export function OptionRow<T extends string | null>({
  label,
  hint,
  error,
  placeholder = 'Choose',
  ...choice
}: RowProps<T>): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find(({ value }) => value === choice.value);
  const leading = chosen?.icon ? <IconCircle icon={chosen.icon} color={chosen.iconColor} size={24} /> : null;
  return (
    <>
      <Touchable
        feedback="shade"
        aria-label={[label, chosen?.label ?? placeholder, error ?? hint].filter(Boolean).join(', ')}
        onPress={() => setOpen(true)}
      >
        <FieldFrame label={label} hint={hint} error={error}>
          <FieldValue text={chosen?.label} placeholder={placeholder} leading={leading} />
        </FieldFrame>
      </Touchable>
      <OptionSheet open={open} onClose={() => setOpen(false)} title={label} {...choice} />
    </>
  );
}

export const OptionField = bound(OptionRow<string | null>);
