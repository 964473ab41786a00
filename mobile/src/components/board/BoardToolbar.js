import { isFiltering, NO_FILTER } from '@turnkey/domain/board/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { Chip } from '@/kit/Chip';
import { IconButton } from '@/kit/IconButton';
import { SearchBox } from '@/kit/SearchBox';
import { sizes, space, useIsWide } from '@/theme';
import { GUTTER } from './geometry';
import { useFoldingAhead } from './useFoundCards';

function Filters({ search: { mine, attention, phase }, onFind }) {
  const { t } = useTranslation();
  const { project } = useProject();
  const phases = project.currentPhase === 'design' && !phase ? [] : ['design', 'renovation'];
  const toggle = (label, isOn, changes) => (
    <Chip
      key={label}
      role="checkbox"
      label={label}
      aria-checked={isOn}
      selected={isOn}
      onPress={() => onFind(changes)}
    />
  );

  return (
    <View role="group" aria-label={t('board.filters')} style={styles.filters}>
      {toggle(t('board.mine'), mine, { mine: !mine })}
      {toggle(t('board.attention'), attention, { attention: !attention })}
      {phases.map((kind) =>
        toggle(t(`projects.phase.${kind}`), kind === phase, {
          phase: kind === phase ? null : kind,
        }),
      )}
    </View>
  );
}

/** The search and filters of `board`, then `children`. A filter that is on is always in sight. */
export function BoardToolbar({ board: { columns, search }, onFind, children }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [isOpen, setOpen] = useState(false);
  const [isTyping, setTyping] = useState(false);
  useFoldingAhead(columns, isTyping);
  if (isFiltering(search) && !isOpen) setOpen(true);
  const filters = <Filters search={search} onFind={onFind} />;

  function toggleFilters() {
    if (isFiltering(search)) onFind(NO_FILTER);
    setOpen(!isOpen);
  }

  return (
    <View style={styles.toolbar}>
      <View style={styles.row}>
        <SearchBox
          label={t('board.searchLabel')}
          placeholder={t('board.search')}
          clearLabel={t('board.clearSearch')}
          onFocusChange={setTyping}
          query={search.query}
          onQuery={(query) => onFind({ query })}
          style={styles.search}
        />
        {isWide ? (
          filters
        ) : (
          <IconButton
            icon={isOpen ? 'funnel' : 'funnel-outline'}
            label={t(isOpen ? 'board.clearFilters' : 'board.filters')}
            aria-expanded={isOpen}
            onPress={toggleFilters}
          />
        )}
        {/* On a phone, typed words need the room of the buttons. */}
        {(isWide || search.query === '') && children}
      </View>
      {!isWide && isOpen && filters}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    width: '100%',
    maxWidth: sizes.content - 2 * (space.lg - GUTTER),
    alignSelf: 'center',
    gap: space.xs,
    paddingHorizontal: GUTTER,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  search: { flex: 1 },
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
});
