import { useQuery } from '@tanstack/react-query';
import { ZERO } from '@turnkey/domain/budget/figures';
import { paidInvoiceOf, withRecords } from '@turnkey/domain/budget/invoices';
import { fetchJson } from '@/config/api';
import { projectKey } from '@/config/queryClient';

/** Draws its children while a card is a paid invoice that is not all in the expenses yet. */
export function WhileUnrecorded({ projectId, cardId, children }) {
  const { data: paid } = useQuery({
    // Under the budget, as it is a change there that records an invoice.
    queryKey: projectKey(projectId, 'budget', 'invoice', cardId),
    queryFn: ({ signal }) => fetchJson(`/cards/${cardId}`, { signal }),
    select: paidInvoiceOf,
  });
  return paid && withRecords(paid).left !== ZERO ? children : null;
}
