import { ROLE_LABELS } from '@/components/ledgers/LedgerRow';

export const GUEST_ROLES = (['editor', 'viewer'] as const).map((value) => ({
  value,
  label: ROLE_LABELS[value],
}));
