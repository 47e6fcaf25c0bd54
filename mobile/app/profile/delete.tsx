export { DeleteAccount as default } from '@/components/profile/DeleteAccount';
