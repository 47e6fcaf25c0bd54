export { RulesScreen as default } from '@/components/recurring/RulesScreen';
