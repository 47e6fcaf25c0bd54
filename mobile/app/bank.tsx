export { BankScreen as default } from '@/components/banks/BankScreen';
