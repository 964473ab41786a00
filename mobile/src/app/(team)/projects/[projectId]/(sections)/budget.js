import { BudgetView } from '@/components/budget/BudgetView';
import { QueryState } from '@/components/page/QueryState';
import { useProject } from '@/context/ProjectContext';
import { useBudget } from '@/hooks/useBudget';

// A card's page loads it from this screen's script: see lazyParts.js.
export { PaidInvoice } from '@/components/budget/PaidInvoice';

export default function BudgetScreen() {
  const query = useBudget(useProject().project.id);
  return (
    <QueryState query={query}>
      {(budget) => <BudgetView budget={budget} refetch={query.refetch} />}
    </QueryState>
  );
}
