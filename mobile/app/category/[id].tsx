export { CategoryScreen as default } from '@/components/category-trend/CategoryScreen';
