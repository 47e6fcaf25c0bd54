export { InviteScreen as default } from '@/components/invites/InviteScreen';
