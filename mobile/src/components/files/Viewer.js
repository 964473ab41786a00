import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { downloadDocument, useIsDownloading } from '@/hooks/useFiles';
import { IconButton } from '@/kit/IconButton';
import { afterClosing } from '@/kit/overlay/afterClosing';
import { useLayer } from '@/kit/overlay/layers';
import { Overlay } from '@/kit/overlay/Overlay';
import { Text } from '@/kit/Text';
import { ToastHost } from '@/kit/Toast';
import { useSystemBack } from '@/kit/useSystemBack';
import { colors, space } from '@/theme';
import { ZoomedPicture } from './ZoomedPicture';

const STEP_BY_KEY = { ArrowLeft: -1, ArrowRight: 1 };

function useArrowKeys(step) {
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    function onKey(event) {
      if (!STEP_BY_KEY[event.key] || event.altKey || event.metaKey) return;
      event.preventDefault();
      step(STEP_BY_KEY[event.key]);
    }
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, [step]);
}

const Control = (props) => <IconButton variant="plain" tone="inverse" {...props} />;

function OpenViewer({ pictures, start, onRemove, onClose }) {
  const { t } = useTranslation();
  const layer = useLayer();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const pages = useRef(null);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [page, setPage] = useState(start);
  const last = pictures.length - 1;
  const index = Math.max(0, Math.min(page, last));
  const picture = pictures[index];
  const isDownloading = useIsDownloading(picture);
  const step = (by) => pages.current?.scrollTo({ x: (index + by) * frame.width, animated: false });
  useArrowKeys(step);
  useSystemBack(true, onClose, { losesNothing: true });

  function remove() {
    onClose();
    afterClosing(() => onRemove(picture));
  }

  // While the screen turns, the pages and the window on them are not of one width.
  function followScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    if (Math.abs(layoutMeasurement.width - frame.width) < 1)
      setPage(Math.round(contentOffset.x / frame.width));
  }

  const insets = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    <Overlay label={picture.fileName} onRequestClose={onClose}>
      <View style={[styles.screen, insets]}>
        <View style={styles.bar}>
          <Control icon="close" label={t('common.close')} onPress={onClose} />
          <Text
            role="heading"
            aria-level={2}
            variant="strong"
            tone="inverse"
            numberOfLines={2}
            style={styles.fill}
          >
            {picture.fileName}
          </Text>
          {onRemove && (
            <Control icon="trash-outline" label={t('documents.remove')} onPress={remove} />
          )}
          <Control
            icon="download-outline"
            label={t('documents.download')}
            disabled={isDownloading}
            onPress={() => downloadDocument(picture)}
          />
        </View>
        <View style={styles.fill} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
          {frame.width > 0 && (
            <ScrollView
              ref={pages}
              horizontal
              pagingEnabled
              showsHorizontalScrollIndicator={false}
              scrollEventThrottle={50}
              onScroll={followScroll}
              onContentSizeChange={() => step(0)}
            >
              {pictures.map((file, at) => (
                <View key={file.id} style={{ width: frame.width, height: frame.height }}>
                  {Math.abs(at - index) <= 1 && <ZoomedPicture file={file} frame={frame} />}
                </View>
              ))}
            </ScrollView>
          )}
        </View>
        {last > 0 && (
          <View style={styles.bar}>
            <Control
              icon="chevron-back"
              label={t('documents.previous')}
              disabled={index === 0}
              onPress={() => step(-1)}
            />
            <Text tone="inverse" tabular>
              {t('documents.pictureNumber', { number: index + 1, total: pictures.length })}
            </Text>
            <Control
              icon="chevron-forward"
              label={t('documents.next')}
              disabled={index === last}
              onPress={() => step(1)}
            />
          </View>
        )}
      </View>
      <ToastHost layer={layer} />
    </Overlay>
  );
}

/** Shows `pictures` on the whole screen while `openedId` names one of them, starting at that one. */
export function Viewer({ openedId, ...props }) {
  const start = props.pictures.findIndex(({ id }) => id === openedId);
  return useIsFocused() && start >= 0 ? <OpenViewer start={start} {...props} /> : null;
}

const styles = StyleSheet.create({
  screen: { position: 'absolute', inset: 0, backgroundColor: colors.darkroom },
  fill: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
  },
});
