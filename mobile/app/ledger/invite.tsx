export { InviteForm as default } from '@/components/sharing/InviteForm';
