import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useProject } from '@/context/ProjectContext';
import { useResource } from '@/hooks/useResource';
import { Header } from '@/kit/Header';
import { Spinner } from '@/kit/Spinner';
import { QueryState } from '../page/QueryState';
import { Screen } from '../page/Screen';
import { Unavailable } from '../page/Unavailable';
import { sectionLink } from '../projects/projectLinks';

/** Finds the card that the address names and shows it in `Page`. The way back is to `section`. */
export function CardGate({ section, Page }) {
  const { t } = useTranslation();
  const { cardId } = useLocalSearchParams();
  const { project, can } = useProject();
  const board = useResource('cards', project.id);
  const card = board.data?.cards.find(({ id }) => id === cardId);
  const back = sectionLink(project, section);

  // A new page for new rights hands back a comment that can no longer be sent.
  if (card) return <Page key={card.id + can('commentOnCard', card)} card={card} back={back} />;
  // A link may name a card that is newer than the board last loaded.
  if (board.data && !board.isFetching) return <Unavailable back={back} />;
  return (
    <Screen header={<Header title={t('card.card')} subtitle={project.name} back={back} />}>
      <QueryState query={board}>{() => <Spinner />}</QueryState>
    </Screen>
  );
}
