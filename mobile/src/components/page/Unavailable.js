import { router } from 'expo-router';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { ProjectContext } from '@/context/ProjectContext';
import { EmptyState } from '@/kit/EmptyState';
import { projectLink } from '../projects/projectLinks';
import { Screen } from './Screen';

/** Where a link leads when its target is gone or not for this person. `back` is the way out. */
export function Unavailable({ back }) {
  const { t } = useTranslation();
  const project = use(ProjectContext);
  const exit = back ?? (project ? projectLink(project) : '/');
  return (
    <Screen scroll>
      <EmptyState
        icon="lock-closed-outline"
        title={t('common.unavailableTitle')}
        text={t('common.unavailableText')}
        action={{
          label: t(exit === '/' ? 'common.toProjects' : 'common.back'),
          onPress: () => router.dismissTo(exit),
        }}
      />
    </Screen>
  );
}
