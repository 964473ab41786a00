import { foldName, hasWords, wordsOf } from '@turnkey/domain/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStandings } from '@/hooks/useStandings';
import { Button } from '@/kit/Button';
import { EmptyState } from '@/kit/EmptyState';
import { SearchBox } from '@/kit/SearchBox';
import { space, useIsWide } from '@/theme';
import { PanelList } from '../page/PanelList';
import { attentionCountOf, ProjectPanel } from './ProjectPanel';
import { TodayPanel } from './TodayPanel';

const SEARCH_FROM = 7;
const COLUMN_WIDTH = 400;

const needsAttention = (project) => project.behindDays > 0 || attentionCountOf(project) > 0;
const isOver = (project) => project.currentPhase === 'handed_over' && !needsAttention(project);

const inRows = (projects, columns) =>
  Array.from({ length: Math.ceil(projects.length / columns) }, (_, row) => ({
    id: projects[row * columns].id,
    projects: projects.slice(row * columns, (row + 1) * columns),
  }));

/** What needs the person today, then their projects: those that need attention first. */
export function ProjectList({ listed, empty, refetch }) {
  const { t } = useTranslation();
  const standings = useStandings(listed);
  const [query, setQuery] = useState('');
  const [showsOver, setShowsOver] = useState(false);
  const { width } = useWindowDimensions();
  const columns = useIsWide() ? Math.floor(width / COLUMN_WIDTH) : 1;

  const words = wordsOf(query);
  const isSearching = words.length > 0;
  const found = standings.projects
    .filter(({ name, address }) => !isSearching || hasWords(foldName(`${name} ${address}`), words))
    .sort((a, b) => needsAttention(b) - needsAttention(a));
  const folded = isSearching ? [] : found.filter(isOver);
  const rows = [
    ...inRows(isSearching ? found : found.filter((project) => !isOver(project)), columns),
    ...(folded.length > 0 ? [{ id: 'fold' }] : []),
    ...inRows(showsOver ? folded : [], columns),
  ];

  const renderRow = ({ item: { projects } }) =>
    projects ? (
      <View style={styles.row}>
        {projects.map((project) => (
          <View key={project.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
            <ProjectPanel project={project} />
          </View>
        ))}
      </View>
    ) : (
      <Button
        variant="secondary"
        icon={showsOver ? 'chevron-up' : 'chevron-down'}
        title={t('projects.handedOver', { count: folded.length })}
        aria-expanded={showsOver}
        onPress={() => setShowsOver(!showsOver)}
      />
    );

  const header = (
    <View style={styles.header}>
      {(listed.length >= SEARCH_FROM || isSearching) && (
        <SearchBox
          label={t('projects.search')}
          clearLabel={t('projects.clearSearch')}
          query={query}
          onQuery={setQuery}
        />
      )}
      {!isSearching && <TodayPanel standings={standings} columns={columns} />}
    </View>
  );
  const notFound = (
    <EmptyState
      icon="search-outline"
      title={t('projects.notFoundTitle')}
      text={t('projects.notFoundText')}
    />
  );

  return (
    <PanelList
      data={rows}
      renderItem={renderRow}
      initialNumToRender={4}
      ListHeaderComponent={header}
      ListEmptyComponent={isSearching ? notFound : empty}
      refetch={() => Promise.all([refetch(), standings.query.refetch()])}
      contentContainerStyle={columns > 1 && styles.wide}
    />
  );
}

const styles = StyleSheet.create({
  wide: { maxWidth: '100%' },
  header: { gap: space.md },
  row: { flexDirection: 'row', marginHorizontal: -space.md / 2 },
  cell: { paddingHorizontal: space.md / 2 },
});
