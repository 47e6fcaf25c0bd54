export { EditTag as default } from '@/components/tags/EditTag';
