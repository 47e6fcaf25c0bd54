export { MerchantsScreen as default } from '@/components/merchant-pages/MerchantsScreen';
