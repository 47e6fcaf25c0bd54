export { EditLedger as default } from '@/components/ledgers/EditLedger';
