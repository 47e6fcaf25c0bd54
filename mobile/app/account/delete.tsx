export { DeleteAccount as default } from '@/components/account/DeleteAccount';
