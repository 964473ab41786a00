import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteAccount } from '@/hooks/useAccount';
import { Button } from '@/kit/Button';
import { confirm } from '@/kit/Confirm';
import { Panel } from '@/kit/Panel';
import { showFailure } from '@/kit/showFailure';
import { Text } from '@/kit/Text';
import { showToast } from '@/kit/Toast';
import { newId } from '@/utils/newId';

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
