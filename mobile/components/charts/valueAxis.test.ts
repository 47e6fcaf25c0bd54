import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { ChartModel, Series } from '@/lib/charts/model';
import { ceilingOf, valueAxisOf } from './valueAxis';

const axisOf = (values: (number | null)[], mark: Series['mark'] = 'bars', more: Partial<ChartModel> = {}) =>
  valueAxisOf({
    label: '',
    currency: 'EUR',
    slots: [],
    series: [{ name: '', color: '', mark, values }],
    ...more,
  });

describe('the value axis', () => {
  it('has a scale when nothing was spent, in whole units of the currency', () => {
    expect(axisOf([null, 0])).toMatchObject({ low: 0, high: 10_000 });
    expect(axisOf([], 'bars', { currency: 'JPY' })).toMatchObject({ low: 0, high: 100 });
    expect(axisOf([1], 'bars', { currency: 'JPY' }).ticks).toEqual([0, 1]);
  });

  it('lets one huge value run off the top instead of flattening the rest', () => {
    const axis = axisOf([300, 250, 90_000, 320]);
    expect(axis.outlier).toEqual({ slot: 2, value: 90_000 });
    expect(axis.high).toBeLessThanOrEqual(500);
    expect(ceilingOf([300, 250, 90_000, 320])).toBe(384);
  });

  it('keeps a running total and a lone purchase whole', () => {
    expect(axisOf([10, 20, 30, 90_000], 'area').outlier).toBeNull();
    expect(axisOf([0, 0, 10, 90_000]).outlier).toBeNull();
  });

  it('follows a balance below zero, and away from it', () => {
    expect(axisOf([-900, -400], 'area', { floating: true }).high).toBeLessThan(0);
    expect(axisOf([100_000, 100_000], 'area', { floating: true }).low).toBeGreaterThan(90_000);
  });

  it('holds every value but the outlier', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 0, max: 1e12 })), (values) => {
        const { low, high, outlier } = axisOf(values);
        expect([low, high > 0]).toEqual([0, true]);
        expect(values.filter((value) => value > high)).toEqual(outlier ? [outlier.value] : []);
      }),
    );
  });
});
