import type { PropsWithChildren, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button, ButtonPair } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import type { FrameProps } from '@/components/ui/ScreenFrame';
import { goBack } from '@/lib/navigation/goBack';
import { useFormActions, type FormHandlers, type Outcome } from './useFormActions';

interface Props<Typed extends FieldValues, Parsed>
  extends FormHandlers<Typed, Parsed>, PropsWithChildren, Pick<FrameProps, 'title' | 'accessory'> {
  submitLabel?: string;
  destructive?: boolean;
  /** A bin in the header. The form closes afterwards, unless `onPress` resolves to `false`. */
  remove?: { label: string; onPress: () => Outcome };
}

export function FormPage<Typed extends FieldValues, Parsed>({
  title,
  accessory,
  submitLabel,
  destructive,
  remove,
  children,
  ...handlers
}: Props<Typed, Parsed>): ReactNode {
  const { saving, submit, finishWith } = useFormActions(handlers);
  return (
    <Screen
      title={title}
      accessory={accessory}
      actions={[
        remove && {
          icon: 'trash-can-outline',
          label: remove.label,
          onPress: () => finishWith(remove.onPress),
        },
      ]}
      footer={<FormButtons label={submitLabel} saving={saving} destructive={destructive} onSubmit={submit} />}
    >
      {children}
    </Screen>
  );
}

interface ButtonsProps {
  label?: string;
  saving: boolean;
  destructive?: boolean;
  onSubmit: () => void;
}

/** With the footer around them, at the usual text size. */
export const BUTTONS_HEIGHT = 74;

export function FormButtons({ label = 'Save', saving, destructive, onSubmit }: ButtonsProps): ReactNode {
  return (
    <ButtonPair secondary={{ label: 'Cancel', onPress: goBack }}>
      <Button label={label} busy={saving} destructive={destructive} onPress={onSubmit} />
    </ButtonPair>
  );
}
