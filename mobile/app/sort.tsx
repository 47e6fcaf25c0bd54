export { SortScreen as default } from '@/components/sorting/SortScreen';
