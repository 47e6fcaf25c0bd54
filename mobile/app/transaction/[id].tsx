export { TransactionScreen as default } from '@/components/transaction-form/TransactionScreen';
