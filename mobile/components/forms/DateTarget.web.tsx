import { EARLIEST_DATE, LATEST_DATE, rangeContains } from '@cashflow/core/calendar/dates';
import { useState, type CSSProperties, type ReactNode } from 'react';
import { showError } from '@/lib/feedback/toast';
import { dateLabel } from '@/lib/locale/dates';
import { RADIUS } from '@/lib/theme/tokens';
import { FONTS } from '@/lib/theme/typography';
import type { DateTargetProps } from './DateTarget';

export function DateTarget({
  label,
  value,
  onChange,
  min = EARLIEST_DATE,
  max = LATEST_DATE,
}: DateTargetProps): ReactNode {
  // A year passes through 0002 and 0020 while it is typed.
  const [unfinished, setUnfinished] = useState<string | null>(null);

  function take(date: string): void {
    const allowed = rangeContains({ start: min, end: max }, date);
    setUnfinished(allowed ? null : date);
    if (allowed) onChange(date);
  }

  function settle(): void {
    if (unfinished !== null) showError(`Enter a real date from ${dateLabel(min)} to ${dateLabel(max)}`);
    setUnfinished(null);
  }

  return (
    <input
      type="date"
      aria-label={label}
      value={unfinished ?? value ?? ''}
      min={min}
      max={max}
      onChange={(event) => take(event.target.value)}
      onBlur={settle}
      onMouseDown={(event) => event.preventDefault()}
      onClick={(event) => event.currentTarget.showPicker()}
      style={cover}
    />
  );
}

const cover: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: '0 8px',
  border: 0,
  borderRadius: RADIUS,
  font: `0.875rem ${FONTS.medium}`,
  opacity: 0,
  cursor: 'pointer',
};
