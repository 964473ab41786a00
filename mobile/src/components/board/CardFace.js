import { highlightOf } from '@turnkey/domain/board/highlight';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_ICONS, HighlightNote } from '@/components/card/cardLook';
import { CardCover } from '@/components/files/lazyParts';
import { useNow } from '@/hooks/useNow';
import { useIsPending } from '@/hooks/useResource';
import { Icon } from '@/kit/Icon';
import { Panel } from '@/kit/Panel';
import { Text } from '@/kit/Text';
import { radius, sizes, space, tones } from '@/theme';
import { CardFacts, spokenAs } from './CardFacts';

const EDGE = 5;

/** A card as it looks in a column and under the finger. Takes Panel's props. */
export function CardFace({ card, style, ...props }) {
  const { t } = useTranslation();
  const highlight = highlightOf(card, useNow());
  // The pending mark stands in for the type's, so that no card changes its height as it is sent.
  const isPending = useIsPending(card.id);

  return (
    <Panel testID="card" style={[styles.card, highlights[highlight], style]} {...props}>
      <View style={styles.heading}>
        <View {...spokenAs(t(isPending ? 'common.pending' : `card.type.${card.type}`))}>
          <Icon name={isPending ? 'cloud-upload-outline' : CARD_ICONS[card.type]} />
        </View>
        <Text variant="strong" style={styles.title}>
          {card.title}
        </Text>
      </View>
      <CardCover card={card} style={styles.cover} />
      <CardFacts card={card} />
      {highlight && <HighlightNote card={card} style={styles.note} />}
    </Panel>
  );
}

const tinted = ({ ground, edge }) => ({
  backgroundColor: ground,
  borderColor: edge,
  borderLeftWidth: EDGE,
  paddingLeft: space.md - EDGE + 1,
});
const highlights = { overdue: tinted(tones.danger), client_wait: tinted(tones.warning) };

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.touch,
    gap: 6,
    padding: space.md,
    paddingVertical: 11,
    borderRadius: radius.md,
  },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: 6, paddingRight: space.xxl },
  title: { flex: 1 },
  cover: { height: 120, marginTop: 2 },
  note: { gap: space.xs },
});
