import { extensionOf, isPicture, kindOf } from '@turnkey/domain/documents/files';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsDownloading } from '@/hooks/useFiles';
import { Icon } from '@/kit/Icon';
import { IconButton } from '@/kit/IconButton';
import { Text } from '@/kit/Text';
import { radius, sizes, space, tones } from '@/theme';
import { Picture } from './Picture';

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

function Tile({ file }) {
  const { t } = useTranslation();
  const isDownloading = useIsDownloading(file);
  if (isPicture(file)) return <Picture aria-hidden file={file} style={styles.tile} />;
  const color = tones.accent.text;
  const icon = ICONS[kindOf(extensionOf(file.fileName))] ?? 'document-text-outline';
  return (
    <View style={styles.tile}>
      {isDownloading ? (
        <ActivityIndicator color={color} aria-label={t('common.loading')} />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </View>
  );
}

/** A file's thumbnail or icon, its name, and under it its size and a `note`. */
export function FileLabel({ file, note, lines = 3 }) {
  const { t, i18n } = useTranslation();
  const size = file.sizeBytes && sizeWords(file.sizeBytes, t, i18n.language);
  return (
    <View style={styles.row}>
      <Tile file={file} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={lines}>
          {file.fileName}
        </Text>
        <Text variant="small" tone="muted">
          {[size, note].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

export function RemoveFile({ file, onRemove }) {
  const { t } = useTranslation();
  const label = t('documents.detach', { name: file.fileName });
  return <IconButton icon="close" variant="plain" label={label} onPress={() => onRemove(file)} />;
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
