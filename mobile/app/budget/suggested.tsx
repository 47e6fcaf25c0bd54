export { SuggestedBudgetsScreen as default } from '@/components/budgets/SuggestedBudgetsScreen';
