import { expect, it, vi } from 'vitest';
import { geometryOf } from './geometry';

vi.mock('@/lib/locale/device', () => ({ DEVICE_LOCALE: 'en-GB' }));
vi.mock('@/lib/theme/platformText', () => ({ textScale: () => 1 }));

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

it('names the period of interest on an axis too narrow for every name', () => {
  const slots = MONTHS.map((tick) => ({ title: tick, tick }));
  MONTHS.forEach((month, focus) => {
    const { slotLabels } = geometryOf({ label: '', currency: 'EUR', slots, series: [], focus }, 250, 190);
    expect(slotLabels.length).toBeLessThan(MONTHS.length);
    expect(slotLabels.map(({ text }) => text)).toContain(month);
  });
});
