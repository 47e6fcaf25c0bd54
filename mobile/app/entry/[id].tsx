export { EntryScreen as default } from '@/components/entry-form/EntryScreen';
