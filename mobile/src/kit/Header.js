import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '@/theme';
import { BackGuard } from './BackGuard';
import { confirmDiscard } from './Confirm';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Goes back, or to `fallback` when a link opened the screen and there is no history. */
export const goBack = (fallback) => (router.canGoBack() ? router.back() : router.replace(fallback));

/**
 * `back` shows the back button, and is `goBack`'s fallback. While `dirty`, it asks first.
 * `action` is the props of an IconButton. It keeps to the content's column unless `fullWidth`.
 */
export function Header({ title, subtitle, back, dirty, action, fullWidth }) {
  const { t } = useTranslation();
  const leave = async () => (!dirty || (await confirmDiscard())) && goBack(back);

  return (
    <View style={[styles.header, !fullWidth && styles.column]}>
      {dirty && <BackGuard onBack={leave} />}
      <View style={styles.side}>
        {back && <IconButton icon="arrow-back" label={t('common.back')} onPress={leave} />}
      </View>
      <View style={styles.titles}>
        <Text role="heading" variant="heading" numberOfLines={2} style={styles.centred}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" numberOfLines={1} style={styles.centred}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.side}>{action && <IconButton {...action} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touch + space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  column: { width: '100%', maxWidth: sizes.content, alignSelf: 'center' },
  side: { width: sizes.touch },
  titles: { flex: 1 },
  centred: { textAlign: 'center' },
});
