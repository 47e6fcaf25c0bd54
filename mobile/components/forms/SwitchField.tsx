import { SwitchRow } from '@/components/ui/SwitchRow';
import { bound } from './bound';
import type { FieldLabels } from './FieldFrame';

type Props = FieldLabels & { value: boolean; onChange: (value: boolean) => void };

export const SwitchField = bound(({ label, hint, value, onChange }: Props) => (
  <SwitchRow title={label} subtitle={hint} value={value} onChange={onChange} />
));
