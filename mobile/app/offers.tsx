export { OffersScreen as default } from '@/components/offers/OffersScreen';
