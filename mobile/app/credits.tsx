export { CreditsScreen as default } from '@/components/merchants/CreditsScreen';
