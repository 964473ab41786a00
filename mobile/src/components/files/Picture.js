import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { usePicture } from '@/hooks/useFiles';
import { Icon } from '@/kit/Icon';
import { colors, radius } from '@/theme';

function Layer({ file, size, resizeMode, label, failure }) {
  const { uri, error } = usePicture(file, size);
  const [brokenUri, setBrokenUri] = useState(null);
  if (!uri) return error ? failure : null;
  if (uri === brokenUri) return failure;
  return (
    <Image
      source={{ uri }}
      aria-label={label}
      resizeMode={resizeMode}
      // Android would otherwise decode a picked photo at its full size.
      resizeMethod={file.uri ? 'resize' : 'auto'}
      onError={() => setBrokenUri(uri)}
      style={StyleSheet.absoluteFill}
    />
  );
}

/**
 * A file that `isPicture`, in a box whose size `style` gives, so that nothing jumps as it loads. If
 * `large`, a sharper copy is drawn over the thumbnail once it has come.
 */
export function Picture({ file, large, resizeMode = 'cover', failure, style, ...props }) {
  const layer = { file, resizeMode };
  return (
    <View style={[styles.box, style]} {...props}>
      <Layer
        {...layer}
        size="thumb"
        label={file.fileName}
        failure={failure ?? <Icon name="image-outline" size={22} tone="faint" />}
      />
      {large && !file.uri && <Layer {...layer} size="large" />}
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
