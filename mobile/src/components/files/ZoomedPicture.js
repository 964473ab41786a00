import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { Text } from '@/kit/Text';
import { Picture } from './Picture';

const ZOOM = 2.5;

/** A picture that fills `frame`. A tap enlarges it to be scrolled, and another fits it again. */
export function ZoomedPicture({ file, frame }) {
  const { t } = useTranslation();
  const [scale, setScale] = useState(1);
  const down = useRef(null);
  const across = useRef(null);
  const [width, height] = [frame.width * scale, frame.height * scale];
  const centreDown = () =>
    down.current.scrollTo({ y: (height - frame.height) / 2, animated: false });
  const centreAcross = () =>
    across.current.scrollTo({ x: (width - frame.width) / 2, animated: false });
  const scrolling = { nestedScrollEnabled: true, bounces: false };

  return (
    <ScrollView ref={down} {...scrolling} onContentSizeChange={centreDown}>
      <ScrollView ref={across} {...scrolling} horizontal onContentSizeChange={centreAcross}>
        <Pressable
          role="button"
          aria-label={t(scale > 1 ? 'documents.zoomOut' : 'documents.zoomIn')}
          onPress={() => setScale(scale > 1 ? 1 : ZOOM)}
        >
          <Picture
            large
            file={file}
            resizeMode="contain"
            failure={<Text tone="inverse">{t('documents.noPicture')}</Text>}
            style={[styles.picture, { width, height }]}
          />
        </Pressable>
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ picture: { borderRadius: 0, backgroundColor: 'transparent' } });
