import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CardPage } from '@/components/card/CardPage';
import { Header } from '@/components/Header';
import { sectionLink } from '@/components/projects/projectLinks';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { Spinner } from '@/components/Spinner';
import { Unavailable } from '@/components/Unavailable';
import { useProject } from '@/context/ProjectContext';
import { useResource } from '@/hooks/useResource';

export default function CardScreen() {
  const { t } = useTranslation();
  const { cardId } = useLocalSearchParams();
  const { project } = useProject();
  const board = useResource('cards', project.id);
  const card = board.data?.cards.find(({ id }) => id === cardId);
  const back = sectionLink(project, 'board');

  if (card) return <CardPage key={card.id} card={card} back={back} />;
  // A link may name a card that is newer than the board last loaded.
  if (board.data && !board.isFetching) return <Unavailable back={back} />;
  return (
    <Screen header={<Header title={t('card.card')} subtitle={project.name} back={back} />}>
      <QueryState query={board}>{() => <Spinner />}</QueryState>
    </Screen>
  );
}
