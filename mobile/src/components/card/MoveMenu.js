import { asksAgain, COLUMNS } from '@turnkey/domain/board/cards';
import { useTranslation } from 'react-i18next';
import { useProject } from '@/context/ProjectContext';
import { moveCard } from '@/hooks/cardMoves';
import { useResource } from '@/hooks/useResource';
import { MenuSheet } from '@/kit/MenuSheet';

/**
 * Every move that dragging makes, for keyboards and screen readers. `among` is the cards that a
 * search has left in sight, so that a step up or down passes one of those.
 */
export function MoveMenu({ card, among, onClose }) {
  const { t } = useTranslation();
  const { project, can } = useProject();
  const { data } = useResource('cards', project.id, undefined, { refetchOnMount: false });
  const ids = (among ?? data?.cards ?? [])
    .filter(({ column }) => column === card.column)
    .map(({ id }) => id);
  const index = ids.indexOf(card.id);

  const toColumn = (column) => ({
    icon: COLUMNS.indexOf(column) < COLUMNS.indexOf(card.column) ? 'arrow-back' : 'arrow-forward',
    label: t('card.moveTo', { column: t(`card.column.${column}`) }),
    disabled: asksAgain(card, column) && !can('editBoard'),
    onPress: () => moveCard(card, column, column === 'done' ? null : undefined),
  });
  const within = (icon, label, afterId) => ({
    icon,
    label,
    onPress: () => moveCard(card, card.column, afterId),
  });

  const actions = [
    ...COLUMNS.filter((column) => column !== card.column).map(toColumn),
    index > 1 && within('push-outline', t('card.moveTop'), null),
    index > 0 && within('arrow-up', t('card.moveUp'), ids[index - 2] ?? null),
    index < ids.length - 1 && within('arrow-down', t('card.moveDown'), ids[index + 1]),
  ];
  return <MenuSheet title={card.title} actions={actions} onClose={onClose} />;
}
