export { Paywall as default } from '@/components/plans/Paywall';
