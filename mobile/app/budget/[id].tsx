export { EditBudgetScreen as default } from '@/components/budgets/EditBudgetScreen';
