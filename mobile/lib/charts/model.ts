import { moneyLabel } from '@/lib/locale/money';

/** One position along a chart, and one row of its table. */
export interface Slot {
  /** Unique within the chart. */
  title: string;
  /** Offered to the axis, which shows as many as fit. */
  tick?: string;
  note?: string;
  /** The period is not complete, so it is drawn hollow and dashed. */
  provisional?: boolean;
  /** The lead series is above the limit here. */
  over?: boolean;
}

export type PointShape = 'circle' | 'square' | 'diamond' | 'triangleUp' | 'triangleDown';

export interface Series {
  name: string;
  color: string;
  /** `bars` or `area` leads the chart. `backdrop` is a faint line to compare with; `limit` is stepped. */
  mark: 'bars' | 'area' | 'line' | 'backdrop' | 'limit';
  /** Minor units, one for each slot. Null is blank. */
  values: readonly (number | null)[];
  /** What the legend calls the value in one slot, where the name alone would mislead. */
  nameAt?: (slot: number) => string | undefined;
  /** For a limit that was not in force. */
  dashed?: boolean;
  /** Tells lines apart without their colour. */
  shape?: PointShape;
  onOpen?: (slot: number) => void;
}

export interface ChartModel {
  /** Names the chart for screen readers. */
  label: string;
  currency: string;
  slots: readonly Slot[];
  series: readonly Series[];
  /** A level line across the chart, such as the average. */
  guide?: { name: string; value: number };
  /** The slot that is read before any touch. By default, the last with a value. */
  focus?: number;
  /** Shown in place of the chart when every value but the limit is 0. */
  whenEmpty?: string;
  /** The axis hugs the values instead of starting at zero. For balances, never for bars. */
  floating?: boolean;
}

export function leadOf({ series }: ChartModel): Series | undefined {
  return series.find(({ mark }) => mark === 'bars' || mark === 'area');
}

export function figureOf(value: number | null, currency: string): string {
  return value === null ? '–' : moneyLabel(value, currency);
}

export function isEmpty({ series }: ChartModel): boolean {
  return series.every(({ mark, values }) => mark === 'limit' || values.every((value) => !value));
}

export function focusOf(model: ChartModel): number {
  const values = model.series[0]?.values ?? [];
  const last = values.findLastIndex((value) => value !== null);
  return model.focus ?? (last < 0 ? model.slots.length - 1 : last);
}
