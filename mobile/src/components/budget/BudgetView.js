import { searchBudget } from '@turnkey/domain/budget/search';
import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProject } from '@/context/ProjectContext';
import { budgetActions, useBudget } from '@/hooks/useBudget';
import { EmptyState } from '@/kit/EmptyState';
import { useIsWide } from '@/theme';
import { QueryState } from '../page/QueryState';
import { BudgetList } from './BudgetList';
import { BudgetSheets } from './BudgetSheets';
import { BudgetStatus } from './BudgetStatus';
import { BudgetToolbar } from './BudgetToolbar';
import { ChangesSheet } from './ChangesSheet';
import { EmptyBudget } from './EmptyBudget';
import { BudgetTable } from './table/BudgetTable';
import { TotalBar } from './TotalBar';

const NONE = new Set();

function toggled(ids, id) {
  const next = new Set(ids);
  if (!next.delete(id)) next.add(id);
  return next;
}

export function BudgetSection() {
  const query = useBudget(useProject().project.id);
  return (
    <QueryState query={query}>
      {(budget) => <BudgetView budget={budget} refetch={query.refetch} />}
    </QueryState>
  );
}

function BudgetView({ budget, refetch }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [sheet, openSheet] = useState(null);
  const { show } = useLocalSearchParams();
  const [newSectionId, goToSection] = useState(null);

  // What one has worked on since the search was set stays in view, whether or not it matches.
  const [keptIds, setKeptIds] = useState(NONE);
  const { project } = useProject();
  const [actions] = useState(() =>
    budgetActions(project.id, (id) => setKeptIds((ids) => (ids.has(id) ? ids : toggled(ids, id)))),
  );

  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState('all');
  const settledQuery = useDeferredValue(query);
  const isNarrowed = settledQuery.trim() !== '' || filter !== 'all';
  const found = searchBudget(budget, { query: settledQuery, filter });
  const sections =
    keptIds === NONE ? found : searchBudget(budget, { query: settledQuery, filter, keptIds });

  // A search starts with every section open, and leaves the usual view as it was.
  const [collapsed, setCollapsed] = useState(NONE);
  const [collapsedInSearch, setCollapsedInSearch] = useState(NONE);
  const collapsedIds = isNarrowed ? collapsedInSearch : collapsed;
  const setCollapsedIds = isNarrowed ? setCollapsedInSearch : setCollapsed;
  const toggleSection = ({ id }) => setCollapsedIds((ids) => toggled(ids, id));
  const narrowWith = (set) => (value) => {
    set(value);
    setCollapsedInSearch(NONE);
    setKeptIds(NONE);
    goToSection(null);
  };

  const shown = { sections, collapsedIds, onToggleSection: toggleSection, openSheet, newSectionId };
  const status = <BudgetStatus {...{ budget, actions, openSheet, isWide }} />;
  // Each search starts at the top of its results.
  const searchKey = `${filter} ${settledQuery}`;
  const lines = isWide ? (
    <BudgetTable key={searchKey} {...shown} actions={actions} />
  ) : (
    <BudgetList
      key={searchKey}
      {...shown}
      whole={isNarrowed ? null : budget}
      status={status}
      refetch={refetch}
    />
  );

  return (
    <>
      {budget.sections.length === 0 ? (
        <EmptyBudget openSheet={openSheet} />
      ) : (
        <>
          {isWide && status}
          <BudgetToolbar
            query={query}
            onQuery={narrowWith(setQuery)}
            filter={filter}
            onFilter={narrowWith(setFilter)}
            found={isNarrowed && sections.length > 0 ? found : null}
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
      {show === 'changes' && budget.agreed && (
        <ChangesSheet onClose={() => router.setParams({ show: undefined })} />
      )}
      {sheet && (
        <BudgetSheets
          key={sheet.kind}
          {...sheet}
          budget={budget}
          actions={actions}
          goToSection={goToSection}
          collapsedIds={collapsedIds}
          setCollapsedIds={setCollapsedIds}
          openSheet={openSheet}
        />
      )}
    </>
  );
}
