import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/theme';
import { FileLabel, RemoveFile } from './FileLabel';

/** What has been chosen and not yet sent. */
export function PickedFiles({ files = [], onChange }) {
  if (files.length === 0) return null;
  const remove = (file) => onChange(files.filter((other) => other !== file));
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.files}
    >
      {files.map((file) => (
        <View key={file.id} style={styles.file}>
          <FileLabel file={file} lines={1} />
          <RemoveFile file={file} onRemove={remove} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  files: { gap: space.sm },
  file: {
    maxWidth: 240,
    flexDirection: 'row',
    padding: space.xs,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
});
