export { LedgerSettings as default } from '@/components/ledgers/LedgerSettings';
