import { lazy, Suspense } from 'react';
import { useProject } from '@/context/ProjectContext';

// A plain import would move the budget into the script that every first visit loads.
const load = (name) => import('./parts').then((parts) => ({ default: parts[name] }));

export const BudgetSection = lazy(() => load('BudgetSection'));

// A card's page and the feed work without these parts, so a script that cannot be fetched is no error.
const optional = (name) => lazy(() => load(name).catch(() => ({ default: () => null })));

const PaidInvoice = optional('PaidInvoice');
export const WhileUnrecorded = optional('WhileUnrecorded');

/** For any card's page. It draws nothing but on a paid invoice, for the team with the budget. */
export function InvoiceRecord({ card }) {
  const { can } = useProject();
  if (card.clientDecision !== 'paid' || !can('viewBudgetRecords')) return null;
  return (
    <Suspense>
      <PaidInvoice card={card} />
    </Suspense>
  );
}
