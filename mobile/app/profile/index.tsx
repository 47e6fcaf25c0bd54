export { AccountScreen as default } from '@/components/profile/AccountScreen';
