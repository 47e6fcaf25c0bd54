export { TransactionsScreen as default } from '@/components/transactions/TransactionsScreen';
