export { NewLedger as default } from '@/components/ledgers/LedgerForm';
