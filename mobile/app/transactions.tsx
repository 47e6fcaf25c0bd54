export { TransactionsScreen as default } from '@/components/search/TransactionsScreen';
