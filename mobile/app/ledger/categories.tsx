export { CategoryManager as default } from '@/components/categories/CategoryManager';
