import { writableSchemas } from '@cashflow/core/model/writable';
import zoneNames from '@vvo/tzdb/time-zones-names.json';
import type { Option } from '@/components/ui/OptionSheet';
import { deviceTimeZone } from '@/lib/locale/device';
import { readRhythm, rhythmShape } from './rhythmForm';

export const ledgerFormRule = writableSchemas.ledger
  .pick({
    name: true,
    icon: true,
    color: true,
    timeZone: true,
  })
  .extend(rhythmShape)
  .transform(readRhythm);

export const TIME_ZONE_HINT = 'Decides when a day, a month and a budget period begin.';

/** The zone in use and the device's come first. */
export function timeZoneOptions(inUse: string): Option<string>[] {
  return [...new Set([inUse, deviceTimeZone(), 'UTC', ...zoneNames])].map((zone) => ({
    value: zone,
    label: zone.replaceAll('_', ' '),
  }));
}
