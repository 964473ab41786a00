// Being the assignee opens no card, so whoever assigns it is told, and the owner can share it.
import { useTranslation } from 'react-i18next';
import { useProject } from '@/context/ProjectContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { setShare } from '@/hooks/usePeople';
import { Toggle } from '@/kit/form/Toggle';
import { Notice } from '@/kit/Notice';
import { showFailure } from '@/kit/showFailure';
import { outbox } from '@/sync';

export const unseeingAssigneeOf = ({ team }, { assigneeId, sharedWith }) =>
  team.find(
    ({ id, seesBoard }) => id === assigneeId && seesBoard === false && !sharedWith.includes(id),
  );

/** A share is never queued, so it waits for the card to reach the server. */
export const shareOnceSent = (card, userId) =>
  outbox
    .flush()
    .then(() => setShare(card, userId, true))
    .catch(showFailure);

/** In a form, `sharing` is the `{ value, onChange }` of sharing the card as it is saved. */
export function UnseeingNotice({ card, sharing }) {
  const { t } = useTranslation();
  const { project, can } = useProject();
  const isOnline = useIsOnline();
  const assignee = unseeingAssigneeOf(project, card);
  if (!assignee) return null;

  const obstacle = can('managePeople') ? !isOnline && 'offline' : 'notOwner';
  const words = t(`card.unseeing.${obstacle || 'plain'}`, { name: assignee.name });
  const share = {
    label: t('card.unseeing.share'),
    onPress: () => shareOnceSent(card, assignee.id),
  };
  return (
    <>
      <Notice tone="warning" icon="eye-off-outline" action={!obstacle && !sharing && share}>
        {words}
      </Notice>
      {sharing && !obstacle && <Toggle label={t('card.unseeing.shareOnSave')} {...sharing} />}
    </>
  );
}
