export { TagManager as default } from '@/components/tags/TagManager';
