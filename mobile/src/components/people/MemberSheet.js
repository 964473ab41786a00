import { changedFields } from '@turnkey/domain/edits/builders';
import { rightsEditSchema } from '@turnkey/domain/schemas/people';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changeRights, revoke } from '@/hooks/usePeople';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { Button } from '@/kit/Button';
import { confirm } from '@/kit/Confirm';
import { SubmitButton } from '@/kit/form/SubmitButton';
import { Sheet } from '@/kit/Sheet';
import { showFailure } from '@/kit/showFailure';
import { newId } from '@/utils/newId';
import { AccessFields } from './AccessFields';
import { memberTitle } from './memberTitle';

function RevokeButton({ member }) {
  const { t } = useTranslation();
  const [isBusy, setBusy] = useState(false);
  const words = `people.revoke.${member.status === 'pending' ? 'pending' : member.role}`;

  async function ask() {
    const agreed = await confirm({
      title: t(`${words}.title`),
      text: t(`${words}.text`, { name: memberTitle(member) }),
      confirmLabel: t(`${words}.confirm`),
      danger: true,
    });
    if (!agreed) return;
    setBusy(true);
    await revoke(member).catch(showFailure);
    setBusy(false);
  }

  return <Button variant="danger" title={t(`${words}.action`)} busy={isBusy} onPress={ask} />;
}

export function MemberSheet({ member, onClose }) {
  const [key] = useState(newId);
  const [opened] = useState(member.rights);
  const form = useSchemaForm(rightsEditSchema, { rights: opened });

  const save = form.submit(async ({ rights }) => {
    await changeRights(member, { changes: changedFields(opened, rights), values: rights }, key);
    onClose();
  });

  return (
    <Sheet
      title={memberTitle(member)}
      dirty={form.isDirty}
      onClose={onClose}
      footer={member.role === 'staff' && <SubmitButton form={form} onPress={save} />}
    >
      <AccessFields kind={member.role} control={form.control} />
      <RevokeButton member={member} />
    </Sheet>
  );
}
