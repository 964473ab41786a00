import { codeEntrySchema } from '@turnkey/domain/schemas/signIn';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { requestCode, verifyCode } from '@/hooks/useAccount';
import { usePrivacyUrl } from '@/hooks/usePrivacyUrl';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { Button } from '@/kit/Button';
import { SubmitButton } from '@/kit/form/SubmitButton';
import { TextField } from '@/kit/form/TextField';
import { Notice } from '@/kit/Notice';
import { showFailure } from '@/kit/showFailure';
import { Text } from '@/kit/Text';
import { sizes } from '@/theme';
import { formatPhone } from '@/utils/formatPhone';
import { PrivacyNote } from './PrivacyNote';

function ResendButton({ resendAt, onPress }) {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const seconds = Math.ceil((resendAt - now) / 1000);
  if (seconds <= 0)
    return <Button variant="plain" compact title={t('signIn.resend')} onPress={onPress} />;
  return (
    <Text variant="small" tone="muted" tabular style={styles.wait}>
      {t('signIn.resendIn', { seconds })}
    </Text>
  );
}

export function CodeForm({ phone, resendAt, notice, onSent, onChangePhone }) {
  const { t } = useTranslation();
  const form = useSchemaForm(codeEntrySchema, { phone, code: '' });
  // Nobody has agreed to a policy that they were not shown.
  const consent = Boolean(usePrivacyUrl());
  const verify = form.submit((entry) => verifyCode({ ...entry, consent }));
  const resend = () =>
    requestCode(phone).then((next) => {
      form.reset();
      onSent(phone, next);
    }, showFailure);

  return (
    <>
      {notice && <Notice tone="warning">{notice}</Notice>}
      <TextField
        control={form.control}
        name="code"
        label={t('signIn.code')}
        hint={notice ? formatPhone(phone) : t('signIn.codeSentTo', { phone: formatPhone(phone) })}
        icon="chatbox-ellipses-outline"
        keyboard="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={(code) => codeEntrySchema.shape.code.safeParse(code).success && verify()}
        onSubmitEditing={verify}
      />
      <PrivacyNote />
      <SubmitButton form={form} title={t('signIn.enter')} onPress={verify} />
      <ResendButton resendAt={resendAt} onPress={resend} />
      <Button variant="plain" compact title={t('signIn.changePhone')} onPress={onChangePhone} />
    </>
  );
}

const styles = StyleSheet.create({
  // As high as the button that takes its place.
  wait: { lineHeight: sizes.touch, textAlign: 'center' },
});
