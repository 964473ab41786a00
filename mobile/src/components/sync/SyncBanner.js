import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { session } from '@/config/session';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLastSynced } from '@/hooks/useOffline';
import { Icon } from '@/kit/Icon';
import { Tappable } from '@/kit/Tappable';
import { Text } from '@/kit/Text';
import { useHasLasted } from '@/kit/useHasLasted';
import { outbox } from '@/sync';
import { isPending } from '@/sync/queue/outbox';
import { hasProblem } from '@/sync/queue/problems';
import { failedUploads } from '@/sync/uploads/held';
import { sizes, space, tones } from '@/theme';
import { formatMoment } from '@/utils/dates';
import { useStore } from '@/utils/useStore';

// Most edits are answered sooner, and the page must not jump for each of them.
const SLOW_MS = 2000;

const openList = () => router.push('/not-sent');

function Strip({ tone, icon, onPress, children }) {
  const { ground, text: color } = tones[tone];
  const Row = onPress ? Tappable : View;
  return (
    <View role={onPress ? 'alert' : 'status'} style={{ backgroundColor: ground }}>
      <Row {...(onPress && { onPress })} style={[styles.strip, onPress && styles.tappable]}>
        <Icon name={icon} size={16} color={color} />
        <Text variant={onPress ? 'label' : 'small'} style={[styles.text, { color }]}>
          {children}
        </Text>
        {onPress && <Icon name="chevron-forward" size={16} color={color} />}
      </Row>
    </View>
  );
}

function OfflineStrip({ count }) {
  const { t, i18n } = useTranslation();
  const syncedAt = useLastSynced();
  const words = [
    t('sync.noConnection'),
    syncedAt && t('sync.syncedAt', { moment: formatMoment(syncedAt, i18n.language) }),
    count > 0 && t('sync.queued', { count }),
  ];
  return (
    <Strip tone="neutral" icon="cloud-offline-outline">
      {words.filter(Boolean).join(' · ')}
    </Strip>
  );
}

/** Says that the device is offline, that it is sending, and that some edits were not sent. */
export function SyncBanner({ listsProblems }) {
  const { t } = useTranslation();
  const isSignedIn = Boolean(useStore(session));
  const isOnline = useIsOnline();
  const edits = useStore(outbox.edits);
  const failed = failedUploads(edits);
  const pending = edits.filter(
    (edit) => isPending(edit) && !failed.some((one) => one.edit === edit),
  );
  const problems = edits.filter(hasProblem).length + failed.length;
  const isStuck = pending.some((edit) => edit.isStuck);
  const isSlow = useHasLasted(pending.length > 0, SLOW_MS);
  if (!isSignedIn) return null;

  return (
    <View testID="sync-banner">
      {!isOnline && <OfflineStrip count={pending.length} />}
      {isOnline && isStuck && !listsProblems && (
        <Strip tone="warning" icon="alert-circle" onPress={openList}>
          {t('sync.stuckBanner', { count: pending.length })}
        </Strip>
      )}
      {isOnline && isSlow && !isStuck && (
        <Strip tone="info" icon="cloud-upload-outline">
          {t('sync.sending', { count: pending.length })}
        </Strip>
      )}
      {problems > 0 && !listsProblems && (
        <Strip tone="danger" icon="alert-circle" onPress={openList}>
          {t('sync.notSentCount', { count: problems })}
        </Strip>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  tappable: { minHeight: sizes.touch },
  text: { flexShrink: 1 },
});
