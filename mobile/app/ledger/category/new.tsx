export { NewCategory as default } from '@/components/categories/CategoryForm';
