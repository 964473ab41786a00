import { atom } from 'nanostores';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { i18n } from '@/locales';
import { space } from '@/theme';
import { useStore } from '@/utils/useStore';
import { Button } from './Button';
import { Dialog } from './overlay/Dialog';
import { useIsTopLayer } from './overlay/layers';
import { InnerOverlay, Overlay } from './overlay/Overlay';
import { Text } from './Text';
import { noteLeaving } from './typing';

const open = atom(null);

/** Answers the open question with a no, and says whether there was one. */
export function dismissQuestion() {
  const question = open.get();
  question?.answer(false);
  return Boolean(question);
}

/**
 * Asks `{ title, text?, confirmLabel, cancelLabel?, danger? }`, and resolves to true on a yes.
 * A newer question answers an open one with a no.
 */
export function confirm(question) {
  dismissQuestion();
  if (Platform.OS !== 'web') Keyboard.dismiss();
  return new Promise((resolve) => {
    const answer = (agreed) => {
      open.set(null);
      if (agreed && question.danger) noteLeaving();
      resolve(agreed);
    };
    open.set({ ...question, answer });
  });
}

/** Asks whether typed text may be thrown away. */
export const confirmDiscard = () =>
  confirm({
    title: i18n.t('common.discardTitle'),
    text: i18n.t('common.discardText'),
    confirmLabel: i18n.t('common.discard'),
    cancelLabel: i18n.t('common.keepEditing'),
    danger: true,
  });

/** Mount once at the root. Each Sheet has its own, with a `layer`. */
export function ConfirmHost({ layer }) {
  const { t } = useTranslation();
  const question = useStore(open);
  const onTop = useIsTopLayer(layer);
  if (!question || !onTop) return null;

  const { title, text, confirmLabel, cancelLabel, danger, answer } = question;
  // In a browser only a window of its own holds the keyboard's focus.
  const Frame = layer && Platform.OS !== 'web' ? InnerOverlay : Overlay;
  const buttons = (
    <View style={styles.block}>
      <Button
        title={confirmLabel ?? t('common.done')}
        variant={danger ? 'danger' : 'primary'}
        onPress={() => answer(true)}
      />
      <Button
        title={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={() => answer(false)}
      />
    </View>
  );

  return (
    <Frame label={title} onRequestClose={() => answer(false)}>
      <Dialog width={380} footer={buttons} contentStyle={[styles.block, styles.words]}>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {text ? <Text tone="muted">{text}</Text> : null}
      </Dialog>
    </Frame>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.sm, padding: space.lg },
  words: { paddingBottom: space.xs },
});
