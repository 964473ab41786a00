import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteAccount } from '@/hooks/useAccount';
import { showFailure } from '@/utils/errors';
import { newId } from '@/utils/newId';
import { Button } from '../Button';
import { confirm } from '../Confirm';
import { Panel } from '../Panel';
import { Text } from '../Text';
import { showToast } from '../Toast';

/** The last step, for someone who owns no project. `onRefused`: one was just passed to them. */
export function DeleteAccount({ onRefused }) {
  const { t } = useTranslation();
  const [key] = useState(newId);
  const deletion = useMutation({
    mutationFn: () => deleteAccount(key),
    onSuccess: () => showToast({ text: t('account.accountDeleted') }),
    onError(error) {
      showFailure(error);
      if (error.code === 'owns_projects') onRefused();
    },
  });

  async function ask() {
    const agreed = await confirm({
      title: t('account.deleteAccountTitle'),
      text: t('account.deleteAccountText'),
      confirmLabel: t('account.deleteForever'),
      danger: true,
    });
    if (agreed) deletion.mutate();
  }

  return (
    <>
      <Panel>
        <Text>{t('account.whatGoes')}</Text>
        <Text tone="muted">{t('account.whatStays')}</Text>
      </Panel>
      <Button
        variant="danger"
        icon="trash-outline"
        title={t('account.deleteAccount')}
        busy={deletion.isPending}
        onPress={ask}
      />
    </>
  );
}
