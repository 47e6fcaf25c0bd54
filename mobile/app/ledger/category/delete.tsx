export { DeleteCategory as default } from '@/components/categories/DeleteCategory';
