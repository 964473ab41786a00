import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PushGateway } from '@/config/pushGateway';
import { useUser } from '@/context/UserContext';
import { Icon } from '@/kit/Icon';
import { IconButton } from '@/kit/IconButton';
import { AboveSheets } from '@/kit/overlay/AboveSheets';
import { Tappable } from '@/kit/Tappable';
import { Text } from '@/kit/Text';
import { colors, radius, shadows, sizes, space } from '@/theme';
import { describeNotification, notificationLink, openNotification } from './kinds';

const SHOWN_MS = 6000;

function Alert({ rows, onClose }) {
  const translation = useTranslation();
  const { t } = translation;
  const row = rows.at(-1);
  const { icon, title, lines } = describeNotification(row, translation);
  const more = rows.length > 1 && t('notifications.more', { count: rows.length - 1 });

  function open() {
    onClose();
    openNotification(row);
  }

  return (
    <View testID="alert" style={styles.alert}>
      <Tappable onPress={open} style={styles.body}>
        <Icon name={icon} tone="accent" />
        <View style={styles.words}>
          <Text variant="caption" tone="inverse" numberOfLines={1}>
            {[more, row.projectName].filter(Boolean).join(' · ')}
          </Text>
          <Text variant="label" tone="inverse" numberOfLines={3}>
            {[title, lines[0]].filter(Boolean).join(' — ')}
          </Text>
        </View>
      </Tappable>
      <IconButton
        icon="close"
        variant="plain"
        tone="inverse"
        label={t('notifications.hide')}
        onPress={onClose}
      />
    </View>
  );
}

/** Rows that arrive together share one alert. */
function Alerts() {
  const [rows, setRows] = useState([]);
  const { top } = useSafeAreaInsets();
  const pathname = usePathname();

  const raise = useEffectEvent((row) => {
    const isInSight = [notificationLink(row), '/notifications'].includes(pathname);
    if (!isInSight) setRows((shown) => [...shown, row]);
  });

  useEffect(() => PushGateway.register(), []);
  useEffect(() => PushGateway.onNotification((row) => raise(row)), []);
  useEffect(() => {
    if (rows.length === 0) return;
    const timer = setTimeout(() => setRows([]), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [rows]);

  return (
    <AboveSheets>
      <View aria-live="polite" style={[styles.host, { top: top + space.sm }]}>
        {rows.length > 0 && <Alert rows={rows} onClose={() => setRows([])} />}
      </View>
    </AboveSheets>
  );
}

/** Mount once at the root. */
export function AlertHost() {
  const user = useUser();
  return user?.name ? <Alerts key={user.id} /> : null;
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  alert: {
    ...shadows.raised,
    width: '100%',
    maxWidth: sizes.dialog,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.lg,
    backgroundColor: colors.text,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  words: { flex: 1 },
});
