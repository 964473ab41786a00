import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { reportCrash } from '@/config/crashReports';
import { EmptyState } from '@/kit/EmptyState';
import { Screen } from './Screen';

/** Stands in for the whole app once drawing it has thrown. */
export function CrashScreen({ error, retry }) {
  const { t } = useTranslation();
  useEffect(() => void reportCrash(error), [error]);
  // On the web the cause may be a script that failed to load, which only a reload asks for again.
  const tryAgain = Platform.OS === 'web' ? () => globalThis.location.reload() : retry;

  return (
    <Screen>
      <EmptyState
        role="alert"
        icon="alert-circle-outline"
        title={t('account.crashTitle')}
        text={t('account.crashText')}
        action={{ label: t('account.tryAgain'), onPress: tryAgain }}
      />
    </Screen>
  );
}
