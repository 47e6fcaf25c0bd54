export { NewTransactionScreen as default } from '@/components/transaction-form/NewTransactionScreen';
