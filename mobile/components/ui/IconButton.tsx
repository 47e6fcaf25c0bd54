import { IconButton as PaperIconButton } from 'react-native-paper';
import type { Action } from '@/lib/feedback/action';
import type { Tone } from '@/lib/theme/colors';
import { TOUCH } from '@/lib/theme/tokens';
import { Icon } from './Icon';
import { steady } from './steady';

export interface IconAction extends Action {
  icon: string;
  tone?: Tone;
  disabled?: boolean;
}

export const IconButton = steady(({ icon, label, onPress, tone, disabled }: IconAction) => (
  <PaperIconButton
    icon={() => <Icon name={icon} tone={tone} />}
    accessibilityLabel={label}
    disabled={disabled}
    hitSlop={0}
    onPress={onPress}
    style={{ width: TOUCH, height: TOUCH, borderRadius: TOUCH / 2, margin: 0, opacity: disabled ? 0.4 : 1 }}
  />
));
