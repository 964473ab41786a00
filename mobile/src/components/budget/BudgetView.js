import { searchBudget } from '@turnkey/domain/budget/search';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/kit/EmptyState';
import { useIsWide } from '@/theme';
import { BudgetList } from './BudgetList';
import { BudgetSheets } from './BudgetSheets';
import { BudgetToolbar } from './BudgetToolbar';
import { EmptyBudget } from './EmptyBudget';
import { BudgetTable } from './table/BudgetTable';
import { TotalBar } from './TotalBar';

const NONE = new Set();

function toggled(ids, id) {
  const next = new Set(ids);
  if (!next.delete(id)) next.add(id);
  return next;
}

export function BudgetView({ budget, refetch }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [sheet, openSheet] = useState(null);
  const openSectionMenu = (section) => openSheet({ kind: 'sectionMenu', section });
  const openItemMenu = (item) => openSheet({ kind: 'itemMenu', item });
  const openExpenses = (item) => openSheet({ kind: 'expenses', item });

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

  const shown = { sections, collapsedIds, onToggleSection: toggleSection };
  // Each search starts at the top of its results.
  const searchKey = `${filter} ${settledQuery}`;
  const lines = isWide ? (
    <BudgetTable
      key={searchKey}
      {...shown}
      onSectionMenu={openSectionMenu}
      onItemMenu={openItemMenu}
      onOpenExpenses={openExpenses}
    />
  ) : (
    <BudgetList
      key={searchKey}
      {...shown}
      whole={isNarrowed ? null : budget}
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
          {sections.length > 0 ? (
            lines
          ) : (
            <EmptyState
              icon="search-outline"
              title={t('budget.noneFound')}
              text={t('budget.noneHint')}
            />
          )}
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
