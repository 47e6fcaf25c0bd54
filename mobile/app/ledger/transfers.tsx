export { LedgerTransfersScreen as default } from '@/components/ledger-transfers/LedgerTransfersScreen';
