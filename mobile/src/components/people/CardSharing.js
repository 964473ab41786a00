import { seatedAs } from '@turnkey/domain/people';
import { may } from '@turnkey/domain/rights';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProject } from '@/context/ProjectContext';
import { setShare, useMembers } from '@/hooks/usePeople';
import { useIsPending } from '@/hooks/useResource';
import { Button } from '@/kit/Button';
import { Toggle } from '@/kit/form/Toggle';
import { Notice } from '@/kit/Notice';
import { Sheet } from '@/kit/Sheet';
import { showFailure } from '@/kit/showFailure';
import { Text } from '@/kit/Text';
import { QueryState } from '../page/QueryState';
import { memberTitle } from './memberTitle';

function ShareToggle({ card, member }) {
  const { t } = useTranslation();
  const [sending, setSending] = useState(null);
  const isInvited = member.status === 'pending';
  const hint = isInvited
    ? t('people.share.notJoined')
    : may(member, 'viewBoard') && t('people.share.seesBoard');

  async function change(isShared) {
    setSending(isShared);
    await setShare(card, member.userId, isShared).catch(showFailure);
    setSending(null);
  }

  return (
    <Toggle
      label={memberTitle(member)}
      hint={hint}
      value={sending ?? card.sharedWith.includes(member.userId)}
      disabled={isInvited}
      aria-busy={sending !== null}
      onChange={(isShared) => sending === null && change(isShared)}
    />
  );
}

function ShareSheet({ card, onClose }) {
  const { t } = useTranslation();
  const toggles = ({ members }) => {
    const staff = seatedAs(members, 'staff');
    if (staff.length === 0) return <Notice>{t('people.share.noStaff')}</Notice>;
    return staff.map((member) => <ShareToggle key={member.id} card={card} member={member} />);
  };
  return (
    <Sheet title={t('people.share.title')} onClose={onClose}>
      <Text tone="muted">{t('people.share.text')}</Text>
      <QueryState query={useMembers(card.projectId)}>{toggles}</QueryState>
    </Sheet>
  );
}

/** For the owner: who a card is open to by itself, and the way to change that. */
export function CardSharing({ card }) {
  const { t } = useTranslation();
  const { team } = useProject().project;
  const [isOpen, setOpen] = useState(false);
  // A card that is still on its way to the server cannot be shared yet.
  const isPending = useIsPending(card.id);
  const names = team
    .filter(({ id }) => card.sharedWith.includes(id))
    .map(({ name }) => name ?? t('people.unnamed'))
    .join(', ');

  return (
    <>
      <Button
        variant="secondary"
        icon="people-outline"
        title={names ? t('people.share.sharedWith', { names }) : t('people.share.action')}
        disabled={isPending}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ShareSheet card={card} onClose={() => setOpen(false)} />}
    </>
  );
}
