import { searchBudget } from '@turnkey/domain/budget/search';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { BudgetList } from './BudgetList';
import { BudgetSheets } from './BudgetSheets';
import { BudgetToolbar } from './BudgetToolbar';
import { EmptyBudget } from './EmptyBudget';
import { TotalBar } from './TotalBar';

const NONE = new Set();

function toggled(ids, id) {
  const next = new Set(ids);
  if (!next.delete(id)) next.add(id);
  return next;
}

export function BudgetView({ budget, refetch }) {
  const { t } = useTranslation();
  const [sheet, openSheet] = useState(null);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState('all');
  const settledQuery = useDeferredValue(query);
  const isNarrowed = settledQuery.trim() !== '' || filter !== 'all';
  const sections = searchBudget(budget, { query: settledQuery, filter });

  // A search starts with every section open, and leaves the usual view as it was.
  const [collapsed, setCollapsed] = useState(NONE);
  const [collapsedInSearch, setCollapsedInSearch] = useState(NONE);
  const collapsedIds = isNarrowed ? collapsedInSearch : collapsed;
  const setCollapsedIds = isNarrowed ? setCollapsedInSearch : setCollapsed;
  const toggleSection = ({ id }) => setCollapsedIds((ids) => toggled(ids, id));
  const narrowWith = (set) => (value) => {
    set(value);
    setCollapsedInSearch(NONE);
  };

  const lines =
    sections.length === 0 ? (
      <EmptyState icon="search-outline" title={t('budget.noneFound')} text={t('budget.noneHint')} />
    ) : (
      <BudgetList
        key={`${filter} ${settledQuery}`}
        sections={sections}
        whole={isNarrowed ? null : budget}
        collapsedIds={collapsedIds}
        onToggleSection={toggleSection}
        openSheet={openSheet}
        refetch={refetch}
      />
    );

  return (
    <>
      {budget.sections.length === 0 ? (
        <EmptyBudget openSheet={openSheet} />
      ) : (
        <>
          <BudgetToolbar
            query={query}
            onQuery={narrowWith(setQuery)}
            filter={filter}
            onFilter={narrowWith(setFilter)}
            found={isNarrowed ? sections : null}
            openSheet={openSheet}
          />
          {lines}
        </>
      )}
      <TotalBar budget={budget} openSheet={openSheet} />
      {sheet && (
        <BudgetSheets
          key={sheet.kind}
          {...sheet}
          budget={budget}
          collapsedIds={collapsedIds}
          setCollapsedIds={setCollapsedIds}
          openSheet={openSheet}
        />
      )}
    </>
  );
}
