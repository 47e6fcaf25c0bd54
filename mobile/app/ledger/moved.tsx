export { MovedOutScreen as default } from '@/components/sharing/MovedOutScreen';
