import { memo, type ReactNode } from 'react';
import { IconButton as PaperIconButton } from 'react-native-paper';
import useLatestCallback from 'use-latest-callback';
import type { Action } from '@/lib/feedback/action';
import type { Tone } from '@/lib/theme/colors';
import { TOUCH } from '@/lib/theme/tokens';
import { Icon } from './Icon';

export interface IconAction extends Action {
  icon: string;
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({ onPress, ...looks }: IconAction): ReactNode {
  return <SteadyButton {...looks} onPress={useLatestCallback(() => onPress())} />;
}

// Paper's button is slow to render, and its caller's new `onPress` is no reason to.
const SteadyButton = memo(function SteadyButton({
  icon,
  label,
  onPress,
  tone,
  disabled,
}: IconAction): ReactNode {
  return (
    <PaperIconButton
      icon={() => <Icon name={icon} tone={tone} />}
      accessibilityLabel={label}
      disabled={disabled}
      hitSlop={0}
      onPress={onPress}
      style={{ width: TOUCH, height: TOUCH, borderRadius: TOUCH / 2, margin: 0, opacity: disabled ? 0.4 : 1 }}
    />
  );
});
