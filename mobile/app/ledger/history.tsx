export { LedgerHistory as default } from '@/components/ledgers/LedgerHistory';
