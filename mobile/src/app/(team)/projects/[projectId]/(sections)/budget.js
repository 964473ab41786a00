import { BudgetSection } from '@/components/budget/lazyParts';

export default function BudgetScreen() {
  return <BudgetSection />;
}
