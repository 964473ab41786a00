import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { usePictureLink } from '@/hooks/useFiles';
import { InfoRow } from '@/kit/InfoRow';
import { Spinner } from '@/kit/Spinner';
import { colors, radius } from '@/theme';

/** A document that `isPicture`, in a box whose size `style` gives, so that nothing jumps as it loads. */
export function Picture({ document, resizeMode, style }) {
  const { t } = useTranslation();
  const { data: uri, error, isPaused } = usePictureLink(document);
  const [loaded, setLoaded] = useState({});
  const outcome = uri && loaded.uri === uri ? loaded.outcome : undefined;
  const hasFailed = uri ? outcome === 'failed' : Boolean(error) || isPaused;

  return (
    <View style={[styles.box, style]}>
      {hasFailed && <InfoRow icon="image-outline">{t('documents.noPicture')}</InfoRow>}
      {!hasFailed && !outcome && <Spinner />}
      {uri && !hasFailed && (
        <Image
          source={{ uri }}
          aria-label={document.fileName}
          resizeMode={resizeMode}
          // Android would otherwise decode a camera's photo at its full size.
          resizeMethod="resize"
          onLoad={() => setLoaded({ uri, outcome: 'shown' })}
          onError={() => setLoaded({ uri, outcome: 'failed' })}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
});
