export { BudgetsScreen as default } from '@/components/budgets/BudgetsScreen';
