export { DeleteLedger as default } from '@/components/ledgers/DeleteLedger';
