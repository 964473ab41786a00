import { coverOf } from '@turnkey/domain/documents/files';
import { atom } from 'nanostores';
import { createElement, lazy, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '@/hooks/useIsOnline';
import { colors, radius } from '@/theme';
import { useStore } from '@/utils/useStore';

const loaded = atom(null);

async function load() {
  loaded.set(await import('./parts'));
  return loaded.get();
}

/** For a screen on which files may be needed after the signal has gone. */
export const prefetchFileParts = () => load().catch(() => {});

const lazySection = (name) => lazy(async () => ({ default: (await load())[name] }));

export const ChatView = lazySection('ChatView');
export const DocumentsView = lazySection('DocumentsView');

// The screen around a part works without it, so a script that cannot be fetched is no error.
function Part({ name, props }) {
  const parts = useStore(loaded);
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!parts) prefetchFileParts();
  }, [parts, isOnline]);
  return parts && createElement(parts[name], props);
}

const lazyPart = (name) => (props) => <Part name={name} props={props} />;

export const AttachButton = lazyPart('AttachButton');
export const Attachments = lazyPart('Attachments');
export const CardFiles = lazyPart('CardFiles');
export const PickedFiles = lazyPart('PickedFiles');
export const UploadRow = lazyPart('UploadRow');
const Picture = lazyPart('Picture');

/** A card's first picture, in a box whose size `style` gives. */
export function CardCover({ card, style }) {
  const cover = coverOf(card);
  if (!cover) return null;
  return (
    <View aria-hidden style={[styles.cover, style]}>
      <Picture file={{ ...cover, projectId: card.projectId }} style={styles.picture} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: radius.sm,
    backgroundColor: colors.sunken,
  },
  picture: { flex: 1, borderRadius: 0 },
});
