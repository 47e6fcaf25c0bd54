export { NewEntryScreen as default } from '@/components/entry-form/NewEntryScreen';
