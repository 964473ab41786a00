import { COLUMNS } from '@turnkey/domain/board/cards';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { EmptyState } from '@/kit/EmptyState';
import { Text } from '@/kit/Text';
import { space } from '@/theme';
import { CardFace } from '../board/CardFace';
import { PanelList } from '../page/PanelList';
import { sectionLink } from '../projects/projectLinks';

/** The board of someone who has only a few cards of it: one list, with no empty columns. */
export function SharedCards({ columns, refetch }) {
  const { t } = useTranslation();
  const { project } = useProject();

  const renderCard = ({ item: card }) => (
    <View style={styles.entry}>
      {columns[card.column][0] === card && (
        <Text role="heading" aria-level={2} variant="heading">
          {t(`card.column.${card.column}`)}
        </Text>
      )}
      <CardFace
        card={card}
        style={styles.card}
        onPress={() => router.push(sectionLink(project, `cards/${card.id}`))}
      />
    </View>
  );

  return (
    <PanelList
      data={COLUMNS.flatMap((column) => columns[column])}
      renderItem={renderCard}
      refetch={refetch}
      ListEmptyComponent={
        <EmptyState
          icon="albums-outline"
          title={t('people.noCardsTitle')}
          text={t('people.noCardsText')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  entry: { gap: space.sm },
  card: { gap: space.sm },
});
