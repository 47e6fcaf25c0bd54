export { MembersScreen as default } from '@/components/sharing/MembersScreen';
