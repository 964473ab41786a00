import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, useIsWide } from '@/theme';
import { ConfirmHost, confirmDiscard, dismissQuestion } from './Confirm';
import { IconButton } from './IconButton';
import { AboveSheetsHost } from './overlay/AboveSheets';
import { Dialog } from './overlay/Dialog';
import { useLayer } from './overlay/layers';
import { Overlay } from './overlay/Overlay';
import { useDrawer } from './overlay/useDrawer';
import { Text } from './Text';
import { ToastHost } from './Toast';
import { noteLeaving } from './typing';
import { useSystemBack } from './useSystemBack';

/**
 * Open while mounted: a bottom sheet, or a dialog on a wide screen. While `dirty`, it asks
 * before it calls `onClose`. `footer` is a column that stays in sight.
 */
export function Sheet(props) {
  // A link may open another screen above its own. It waits there, and shows again on the way back.
  return useIsFocused() ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, footer, dirty, contentStyle, children }) {
  const { t } = useTranslation();
  const layer = useLayer();
  const Drawer = useDrawer();
  // Chosen once: a change of frame on rotation would remount the fields.
  const [wide] = useState(useIsWide());
  const Frame = wide ? Dialog : Drawer;

  const close = () => {
    noteLeaving();
    onClose();
  };
  const requestClose = async () => {
    // Android's Back comes here while a question is drawn in this window.
    if (dismissQuestion()) return;
    if (!dirty || (await confirmDiscard())) close();
  };
  useSystemBack(dirty, requestClose);

  const header = (
    <View style={styles.header}>
      <Text role="heading" aria-level={2} variant="heading" numberOfLines={3} style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" label={t('common.close')} onPress={requestClose} />
    </View>
  );

  return (
    <Overlay label={title} onRequestClose={requestClose}>
      {Frame && (
        // oxlint-disable-next-line react/static-components -- picked from existing components
        <Frame
          header={header}
          footer={footer ? <View style={styles.footer}>{footer}</View> : null}
          onPressOutside={requestClose}
          onSwipeAway={dirty ? undefined : close}
          contentStyle={[styles.content, contentStyle]}
        >
          {children}
        </Frame>
      )}
      <AboveSheetsHost layer={layer} />
      <ToastHost layer={layer} />
      <ConfirmHost layer={layer} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  title: { flex: 1 },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
});
