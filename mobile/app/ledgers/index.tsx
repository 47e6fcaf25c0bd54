export { LedgerOverview as default } from '@/components/ledgers/LedgerOverview';
