import type { ReactNode } from 'react';
import { goBack } from '@/lib/navigation/goBack';
import { Button } from '@/components/ui/Button';
import { ButtonPair } from '@/components/ui/ButtonPair';

interface Props {
  label?: string;
  saving: boolean;
  destructive?: boolean;
  onSubmit: () => void;
}

export function FormButtons({ label = 'Save', saving, destructive, onSubmit }: Props): ReactNode {
  return (
    <ButtonPair secondary={{ label: 'Cancel', onPress: goBack }}>
      <Button label={label} busy={saving} destructive={destructive} onPress={onSubmit} />
    </ButtonPair>
  );
}
