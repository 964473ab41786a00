import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/kit/EmptyState';
import { Screen } from './Screen';

/** Where a link leads when its target is gone or not for this person. `back` is the way out. */
export function Unavailable({ back = '/' }) {
  const { t } = useTranslation();
  return (
    <Screen scroll>
      <EmptyState
        icon="lock-closed-outline"
        title={t('common.unavailableTitle')}
        text={t('common.unavailableText')}
        action={{
          label: t(back === '/' ? 'common.toProjects' : 'common.back'),
          onPress: () => router.dismissTo(back),
        }}
      />
    </Screen>
  );
}
