export { NewBudgetScreen as default } from '@/components/budgets/NewBudgetScreen';
