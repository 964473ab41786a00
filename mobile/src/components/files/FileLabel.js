import { extensionOf, kindOf } from '@turnkey/domain/documents/files';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '@/kit/Icon';
import { Text } from '@/kit/Text';
import { radius, sizes, space, tones } from '@/theme';

const ICONS = {
  image: 'image-outline',
  drawing: 'layers-outline',
  sheet: 'grid-outline',
  slides: 'easel-outline',
};

function sizeWords(bytes, t, language) {
  const kilobytes = Math.ceil(bytes / 1024);
  if (kilobytes < 1000) return t('documents.kilobytes', { size: kilobytes });
  const size = (kilobytes / 1024).toLocaleString(language, { maximumFractionDigits: 1 });
  return t('documents.megabytes', { size });
}

/** A file's icon, its name, and under it its size and a `note`. */
export function FileLabel({ name, size, note, busy }) {
  const { t, i18n } = useTranslation();
  const details = [size && sizeWords(size, t, i18n.language), note].filter(Boolean).join(' · ');
  const color = tones.accent.text;
  return (
    <View style={styles.row}>
      <View style={styles.tile}>
        {busy ? (
          <ActivityIndicator color={color} aria-label={t('common.loading')} />
        ) : (
          <Icon name={ICONS[kindOf(extensionOf(name))] ?? 'document-text-outline'} color={color} />
        )}
      </View>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={3}>
          {name}
        </Text>
        <Text variant="small" tone="muted">
          {details}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  tile: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: tones.accent.ground,
  },
  words: { flexShrink: 1 },
});
