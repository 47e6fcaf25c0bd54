export { ImportScreen as default } from '@/components/statements/ImportScreen';
