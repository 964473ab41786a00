import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembers } from '@/hooks/usePeople';
import { transferProject } from '@/hooks/useProjects';
import { confirm } from '@/kit/Confirm';
import { EmptyState } from '@/kit/EmptyState';
import { InfoRow } from '@/kit/InfoRow';
import { Panel } from '@/kit/Panel';
import { Sheet } from '@/kit/Sheet';
import { showFailure } from '@/kit/showFailure';
import { Spinner } from '@/kit/Spinner';
import { Text } from '@/kit/Text';
import { showToast } from '@/kit/Toast';
import { formatPhone } from '@/utils/formatPhone';
import { newId } from '@/utils/newId';
import { QueryState } from '../page/QueryState';
import { memberTitle } from '../people/memberTitle';

const mayOwn = ({ role, status }) => role === 'staff' && status === 'active';

export function TransferSheet({ project, onDone, onClose }) {
  const { t } = useTranslation();
  const [key] = useState(newId);
  const query = useMembers(project.id);
  const transfer = useMutation({
    mutationFn: ({ id }) => transferProject(project.id, id, key),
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
