export type Scheme = 'light' | 'dark';

const light = {
  page: '#F4F6F8',
  card: '#FFFFFF',
  /** Sheets and dialogs. */
  raised: '#FFFFFF',
  /** Tracks, tonal buttons and skeletons. */
  fill: '#E9ECF0',
  pressed: '#1A1D210F',
  text: '#1A1D21',
  muted: '#5C6570',
  outline: '#E2E6EA',
  divider: '#EEF0F2',
  accent: '#2D3748',
  onAccent: '#FFFFFF',
  income: '#147A3A',
  incomeBar: '#22A55B',
  incomeTint: '#E7F6ED',
  expense: '#C62836',
  expenseBar: '#DC3545',
  expenseTint: '#FDF0F1',
  warning: '#8A5300',
  warningBar: '#D99008',
  warningTint: '#FDF4E1',
  backdrop: '#12141873',
};

export type Colors = typeof light;

const dark: Colors = {
  page: '#121418',
  card: '#1C1F24',
  raised: '#252930',
  fill: '#30353D',
  pressed: '#F0F2F514',
  text: '#F0F2F5',
  muted: '#9AA3AD',
  outline: '#2E3339',
  divider: '#252930',
  accent: '#E2E8F0',
  onAccent: '#121418',
  income: '#4ADE80',
  incomeBar: '#4ADE80',
  incomeTint: '#182B21',
  expense: '#F87171',
  expenseBar: '#F87171',
  expenseTint: '#2F1E22',
  warning: '#F5BE5B',
  warningBar: '#F5BE5B',
  warningTint: '#2E2718',
  backdrop: '#000000A6',
};

export const COLORS: Record<Scheme, Colors> = { light, dark };

/** A `#RRGGBB` colour at an opacity from 0 to 1. */
export function withAlpha(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return color + alpha.padStart(2, '0');
}

/** The colours that text can have. */
export type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'income' | 'expense' | 'warning';
