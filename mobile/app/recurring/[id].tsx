export { RuleScreen as default } from '@/components/recurring/RuleScreen';
