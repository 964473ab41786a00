import { codeRequestSchema } from '@turnkey/domain/schemas/signIn';
import { useTranslation } from 'react-i18next';
import { requestCode } from '@/hooks/useAccount';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { PhoneField } from '@/kit/form/PhoneField';
import { SubmitButton } from '@/kit/form/SubmitButton';
import { PrivacyNote } from './PrivacyNote';

export function PhoneForm({ phone: lastPhone = '', onSent }) {
  const { t } = useTranslation();
  const form = useSchemaForm(codeRequestSchema, { phone: lastPhone });
  const send = form.submit(async ({ phone }) => onSent(phone, await requestCode(phone)));

  return (
    <>
      <PhoneField
        control={form.control}
        hint={t('signIn.phoneHint')}
        autoComplete="tel"
        onSubmitEditing={send}
      />
      <PrivacyNote />
      <SubmitButton form={form} title={t('signIn.getCode')} onPress={send} />
    </>
  );
}
