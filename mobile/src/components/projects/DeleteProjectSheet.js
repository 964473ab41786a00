import { deletionSchemaFor } from '@turnkey/domain/schemas/project';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteProject } from '@/hooks/useProjects';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { SubmitButton } from '@/kit/form/SubmitButton';
import { TextField } from '@/kit/form/TextField';
import { Notice } from '@/kit/Notice';
import { Sheet } from '@/kit/Sheet';
import { Text } from '@/kit/Text';
import { showToast } from '@/kit/Toast';
import { newId } from '@/utils/newId';

export function DeleteProjectSheet({ project, onDone, onClose }) {
  const { t } = useTranslation();
  const [key] = useState(newId);
  const form = useSchemaForm(deletionSchemaFor(project), { name: '' });
  const remove = form.submit(async () => {
    await deleteProject(project.id, key);
    onDone();
    showToast({ text: t('account.projectDeleted') });
  });

  return (
    <Sheet
      title={t('account.deleteProject')}
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          variant="danger"
          title={t('account.deleteForever')}
          onPress={remove}
        />
      }
    >
      <Text variant="strong">{project.name}</Text>
      <Notice tone="warning">{t('account.deleteProjectText')}</Notice>
      <TextField
        control={form.control}
        name="name"
        label={t('account.typeName')}
        autoComplete="off"
        autoCorrect={false}
      />
    </Sheet>
  );
}
