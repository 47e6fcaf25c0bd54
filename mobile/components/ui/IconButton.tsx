import type { ReactNode } from 'react';
import { IconButton as PaperIconButton } from 'react-native-paper';
import type { Action } from '@/lib/feedback/action';
import type { Tone } from '@/lib/theme/colors';
import { TOUCH } from '@/lib/theme/tokens';
import { Icon } from './Icon';

export interface IconAction extends Action {
  icon: string;
  tone?: Tone;
  disabled?: boolean;
}

const ROUND = { width: TOUCH, height: TOUCH, borderRadius: TOUCH / 2, margin: 0 };

export function IconButton({ icon, label, tone, disabled, onPress }: IconAction): ReactNode {
  const control = { accessibilityLabel: label, disabled, onPress: () => onPress(), hitSlop: 0 };
  const style = [ROUND, disabled && { opacity: 0.4 }];
  return <PaperIconButton icon={() => <Icon name={icon} tone={tone} />} {...control} style={style} />;
}
