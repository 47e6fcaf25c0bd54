export { InviteScreen as default } from '@/components/sharing/InviteScreen';
