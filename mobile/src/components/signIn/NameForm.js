import { useTranslation } from 'react-i18next';
import { useProjects } from '@/hooks/useProjects';
import { Text } from '@/kit/Text';
import { QueryState } from '../page/QueryState';
import { ProfileForm } from '../profile/ProfileForm';

/** A newcomer's name. Someone who was invited is not asked about a studio. */
export function NameForm() {
  const { t } = useTranslation();
  return (
    <QueryState query={useProjects()}>
      {({ projects }) => (
        <>
          <Text role="heading" aria-level={2} variant="heading">
            {t('signIn.introduce')}
          </Text>
          <ProfileForm withStudio={projects.length === 0} submitTitle={t('signIn.continue')} />
        </>
      )}
    </QueryState>
  );
}
