import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { IconButton } from '@/kit/IconButton';
import { CardFace } from './CardFace';
import { INSET } from './geometry';
import { Shifted } from './motion';

const SLIDE_MS = 140;

/** A card in its column. It closes up if it `followsHeld`, and makes room if it is below the gap. */
export const CardRow = memo(function CardRow(props) {
  const { card, index, held, slides, followsHeld, isHeld, onMeasure, onOpen, onMove } = props;
  const { t } = useTranslation();
  const { can } = useProject();

  function shiftOf(gap) {
    if (!gap) return 0;
    const rowsUp = followsHeld ? 1 : 0;
    const rowsDown = gap.column === card.column && index - rowsUp >= gap.index ? 1 : 0;
    return (rowsDown - rowsUp) * gap.height;
  }

  return (
    <Shifted
      store={held}
      shiftOf={shiftOf}
      duration={slides ? SLIDE_MS : 0}
      onHeight={(height) => onMeasure(card, height)}
      style={[styles.row, isHeld && styles.held]}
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
  row: { paddingBottom: INSET },
  held: { opacity: 0 },
  move: { position: 'absolute', top: 0, right: 0 },
});
