import { useTranslation } from 'react-i18next';
import { Header } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { DeleteAccount } from '@/components/profile/DeleteAccount';
import { OwnerActions } from '@/components/projects/OwnerActions';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useProjects } from '@/hooks/useProjects';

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
