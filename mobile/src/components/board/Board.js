import { COLUMNS } from '@turnkey/domain/board/cards';
import { isSearching, NO_SEARCH } from '@turnkey/domain/board/search';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CardSheet } from '@/components/card/CardSheet';
import { MoveMenu } from '@/components/card/MoveMenu';
import { prefetchFileParts } from '@/components/files/lazyParts';
import { useVoiceCapture } from '@/components/voice/useVoiceCapture';
import { afterFirstScreen } from '@/config/afterFirstScreen';
import { minute } from '@/config/clock';
import { useProject } from '@/context/ProjectContext';
import { EmptyState } from '@/kit/EmptyState';
import { IconButton } from '@/kit/IconButton';
import { colors, space, useIsWide } from '@/theme';
import { useStore } from '@/utils/useStore';
import { AddButton } from './AddButton';
import { BoardToolbar } from './BoardToolbar';
import { Columns } from './Columns';
import { ColumnStrip } from './ColumnStrip';
import { createView } from './createView';
import { boardLayout } from './geometry';
import { usePlace } from './place';
import { useFoundCards } from './useFoundCards';

const openCard = ({ projectId, id }) => router.push(`/projects/${projectId}/cards/${id}`);

function AddToColumnInSight({ view, onAdd }) {
  return <AddButton column={COLUMNS[useStore(view.page)]} variant="primary" onAdd={onAdd} />;
}

function NothingFound({ board: { search, found }, onFind }) {
  const { t } = useTranslation();
  if (!isSearching(search) || COLUMNS.some((name) => found[name].length > 0)) return null;
  return (
    <View role="status" style={[StyleSheet.absoluteFill, styles.cover]}>
      <EmptyState
        icon="search-outline"
        title={t('board.nothingFound')}
        text={t('board.nothingFoundText')}
        action={{ label: t('board.showAll'), onPress: () => onFind(NO_SEARCH) }}
      />
    </View>
  );
}

export function Board({ columns }) {
  const { t } = useTranslation();
  const { project, can } = useProject();
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  const view = usePlace(project.id, () => createView(columns, minute.get()));
  const board = useFoundCards(view, columns);
  const [size, setSize] = useState({ width, height });
  const [addingTo, setAddingTo] = useState(null);
  const [moving, setMoving] = useState(null);
  const [dictate, voiceSheet] = useVoiceCapture(columns.todo);
  const layout = boardLayout({ ...size, isWide });
  const onAdd = can('editBoard') ? setAddingTo : undefined;
  // So that a photo can be attached after the signal has gone.
  useEffect(() => afterFirstScreen(prefetchFileParts), []);

  function measure({ nativeEvent: { layout: box } }) {
    // On the web a screen that lies under another measures zero.
    if (box.width > 0) setSize({ width: box.width, height: box.height });
  }

  return (
    <>
      <BoardToolbar board={board} onFind={view.find}>
        {onAdd && <IconButton icon="mic-outline" label={t('voice.dictate')} onPress={dictate} />}
        {onAdd && !layout.hasHeaders && <AddToColumnInSight view={view} onAdd={onAdd} />}
      </BoardToolbar>
      {!isWide && <ColumnStrip columns={board.found} view={view} layout={layout} />}
      <View style={[styles.columns, { marginBottom: bottom }]} onLayout={measure}>
        <Columns
          board={board}
          view={view}
          layout={layout}
          onAdd={onAdd}
          onOpen={openCard}
          onMove={setMoving}
        />
        <NothingFound board={board} onFind={view.find} />
      </View>
      {addingTo && <CardSheet column={addingTo} onClose={() => setAddingTo(null)} />}
      {voiceSheet}
      {moving && (
        <MoveMenu
          card={moving}
          among={board.found[moving.column]}
          onClose={() => setMoving(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, marginTop: space.sm },
  cover: { backgroundColor: colors.page },
});
