export { BudgetGridScreen as default } from '@/components/budgets/BudgetGridScreen';
