import { useTranslation } from 'react-i18next';
import { useProjects } from '@/hooks/useProjects';
import { Button } from '@/kit/Button';
import { InfoRow } from '@/kit/InfoRow';
import { Text } from '@/kit/Text';
import { formatPhone } from '@/utils/formatPhone';
import { QueryState } from '../page/QueryState';
import { ProfileForm } from '../profile/ProfileForm';

/** A newcomer's name. Someone who only takes part in others' projects is not asked about a studio. */
export function NameForm({ phone, onChangePhone }) {
  const { t } = useTranslation();
  return (
    <>
      <QueryState query={useProjects()}>
        {({ projects }) => (
          <>
            <Text role="heading" aria-level={2} variant="heading">
              {t('signIn.introduce')}
            </Text>
            <InfoRow icon="call-outline">{formatPhone(phone)}</InfoRow>
            <ProfileForm
              withStudio={projects.length === 0 || projects.some(({ role }) => role === 'owner')}
              submitTitle={t('signIn.continue')}
            />
          </>
        )}
      </QueryState>
      <Button variant="plain" compact title={t('signIn.changePhone')} onPress={onChangePhone} />
    </>
  );
}
