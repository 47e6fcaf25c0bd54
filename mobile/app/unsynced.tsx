export { UnsyncedScreen as default } from '@/components/sync/UnsyncedScreen';
