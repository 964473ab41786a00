import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { IconButton } from '@/kit/IconButton';
import { CardFace } from './CardFace';
import { gapIn, INSET } from './geometry';
import { Shifted } from './motion';

const SLIDE_MS = 140;

/** A card in its column. It closes up if it `followsHeld`, and makes room if it is below the gap. */
export const CardRow = memo(function CardRow(props) {
  const { card, column, index, height, row, held, slides, followsHeld, isHeld } = props;
  const { onOpen, onMove } = props;
  const { t } = useTranslation();
  const { can } = useProject();
  const rowsUp = followsHeld ? 1 : 0;
  const rowsDown = (now) => (index - rowsUp >= gapIn(column, now) ? 1 : 0);
  const shiftOf = (now) => (rowsDown(now) - rowsUp) * row;

  return (
    <Shifted
      store={held}
      shiftOf={shiftOf}
      duration={slides ? SLIDE_MS : 0}
      style={[styles.row, { height }, isHeld && styles.held]}
    >
      <CardFace card={card} onPress={() => onOpen(card)} />
      {can('moveCard', card) && (
        <IconButton
          icon="swap-horizontal-outline"
          variant="plain"
          tone="faint"
          label={t('board.move', { title: card.title })}
          onPress={() => onMove(card)}
          style={styles.move}
        />
      )}
    </Shifted>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: INSET },
  held: { opacity: 0 },
  move: { position: 'absolute', top: 0, right: 0 },
});
