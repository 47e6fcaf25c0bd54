import type { Direction } from '@cashflow/core/model/rows';
import { PURPOSE_IDS, PURPOSES, type Purpose } from '@cashflow/core/purposes/purposes';
import type { Option } from '@/components/ui/OptionSheet';

const NOTHING: Option<Purpose> = { value: 'other', label: 'Nothing', icon: 'minus' };

export function purposeOptions(kind: Direction): Option<Purpose>[] {
  const purposes = PURPOSE_IDS.filter(
    (id) => id !== 'other' && (PURPOSES[id].kind === 'income') === (kind === 'income'),
  );
  return [
    NOTHING,
    ...purposes.map((value) => ({ value, label: PURPOSES[value].label, icon: PURPOSES[value].icon })),
  ];
}
