export { CreateCategoryScreen as default } from '@/components/categories/CategoryForm';
