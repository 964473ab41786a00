import { useTranslation } from 'react-i18next';
import { TextField } from './TextField';

export function PhoneField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="phone"
      label={t('signIn.phone')}
      icon="call-outline"
      keyboard="tel"
      placeholder="+7 916 123-45-67"
      {...props}
    />
  );
}
