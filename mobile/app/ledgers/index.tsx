export { LedgerOverview as default } from '@/components/all-ledgers/LedgerOverview';
