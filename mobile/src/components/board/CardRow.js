import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { IconButton } from '@/components/IconButton';
import { useProject } from '@/context/ProjectContext';
import { CardFace } from './CardFace';
import { INSET } from './geometry';

const SLIDE_MS = 140;

/** A card in its column, moved by `shift` to make room for the held one. */
export const CardRow = memo(function CardRow(props) {
  const { card, height, shift, slides, isHeld, onOpen, onMove } = props;
  const { t } = useTranslation();
  const { can } = useProject();
  const shifted = useAnimatedStyle(() => ({
    transform: [{ translateY: slides ? withTiming(shift, { duration: SLIDE_MS }) : shift }],
  }));

  return (
    <Animated.View style={[styles.row, { height }, isHeld && styles.held, shifted]}>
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
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: INSET },
  held: { opacity: 0 },
  move: { position: 'absolute', top: 0, right: 0 },
});
