import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembers } from '@/hooks/usePeople';
import { transferProject } from '@/hooks/useProjects';
import { showFailure } from '@/utils/errors';
import { formatPhone } from '@/utils/formatPhone';
import { newId } from '@/utils/newId';
import { confirm } from '../Confirm';
import { EmptyState } from '../EmptyState';
import { InfoRow } from '../InfoRow';
import { Panel } from '../Panel';
import { memberTitle } from '../people/memberTitle';
import { QueryState } from '../QueryState';
import { Sheet } from '../Sheet';
import { Spinner } from '../Spinner';
import { Text } from '../Text';
import { showToast } from '../Toast';

const mayOwn = ({ role, status }) => role === 'staff' && status === 'active';

export function TransferSheet({ project, onDone, onClose }) {
  const { t } = useTranslation();
  const [key] = useState(newId);
  const query = useMembers(project.id);
  const transfer = useMutation({
    mutationFn: ({ id }) => transferProject(project.id, id, `${key}/${id}`),
    onError: showFailure,
    onSuccess(_reply, member) {
      onDone();
      showToast({ text: t('account.transferred', { name: memberTitle(member) }) });
    },
  });

  async function choose(member) {
    const agreed = await confirm({
      title: t('account.transferTitle'),
      text: t('account.transferText', { name: memberTitle(member) }),
      confirmLabel: t('account.transferConfirm'),
    });
    if (agreed) transfer.mutate(member);
  }

  function renderStaff({ members }) {
    const staff = members.filter(mayOwn);
    if (staff.length === 0) {
      return (
        <EmptyState
          icon="people-outline"
          title={t('account.noStaffTitle')}
          text={t('account.noStaffText')}
        />
      );
    }
    return (
      <>
        <Text tone="muted">{t('account.transferHint')}</Text>
        {staff.map((member) => (
          <Panel key={member.id} onPress={() => choose(member)}>
            <Text variant="strong">{memberTitle(member)}</Text>
            {member.name && <InfoRow icon="call-outline">{formatPhone(member.phone)}</InfoRow>}
          </Panel>
        ))}
      </>
    );
  }

  return (
    <Sheet title={t('account.transfer')} onClose={onClose}>
      {transfer.isPending ? <Spinner /> : <QueryState query={query}>{renderStaff}</QueryState>}
    </Sheet>
  );
}
