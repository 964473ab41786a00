import { rightsAt } from '@turnkey/domain/rights';
import { name as anyText } from '@turnkey/domain/schemas/fields';
import { inviteSchemaWith } from '@turnkey/domain/schemas/people';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProject } from '@/context/ProjectContext';
import { invite } from '@/hooks/usePeople';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { PhoneField } from '@/kit/form/PhoneField';
import { SubmitButton } from '@/kit/form/SubmitButton';
import { Sheet } from '@/kit/Sheet';
import { newId } from '@/utils/newId';
import { AccessFields } from './AccessFields';

// The server reads the number, and its refusal shows at the field.
const schema = inviteSchemaWith(anyText);

export function InviteSheet({ kind, onClose }) {
  const { t } = useTranslation();
  const { project } = useProject();
  const [id] = useState(newId);
  const form = useSchemaForm(schema, { phone: '', role: kind, rights: rightsAt('none') });

  const send = form.submit(async (details) => {
    await invite(project.id, { ...details, id });
    onClose();
  });

  return (
    <Sheet
      title={t(`people.${kind}.invite`)}
      dirty={form.isDirty}
      onClose={onClose}
      footer={<SubmitButton form={form} title={t('people.send')} onPress={send} />}
    >
      <PhoneField
        control={form.control}
        hint={t('people.phoneHint')}
        autoFocus
        onSubmitEditing={kind === 'client' ? send : undefined}
      />
      <AccessFields kind={kind} control={form.control} />
    </Sheet>
  );
}
