import type { ReactNode } from 'react';
import { Row, type RowProps } from './Row';
import { Toggle } from './Toggle';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactNode {
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<Toggle on={value} />}
      {...row}
    />
  );
}
