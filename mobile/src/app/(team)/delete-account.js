import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/page/QueryState';
import { Screen } from '@/components/page/Screen';
import { DeleteAccount } from '@/components/profile/DeleteAccount';
import { OwnerActions } from '@/components/projects/OwnerActions';
import { useProjects } from '@/hooks/useProjects';
import { Header } from '@/kit/Header';
import { Notice } from '@/kit/Notice';
import { Panel } from '@/kit/Panel';
import { Text } from '@/kit/Text';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const query = useProjects();

  function renderStep({ projects }) {
    const owned = projects.filter(({ role }) => role === 'owner');
    if (owned.length === 0) return <DeleteAccount onRefused={query.refetch} />;
    return (
      <>
        <Notice>{t('account.ownedText')}</Notice>
        {owned.map((project) => (
          <Panel key={project.id} role="group" aria-label={project.name}>
            <Text variant="heading">{project.name}</Text>
            <OwnerActions project={project} />
          </Panel>
        ))}
      </>
    );
  }

  return (
    <Screen scroll header={<Header title={t('account.deletion')} back="/profile" />}>
      <QueryState query={query}>{renderStep}</QueryState>
    </Screen>
  );
}
