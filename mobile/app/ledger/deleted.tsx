export { RecentlyDeleted as default } from '@/components/sync/RecentlyDeleted';
