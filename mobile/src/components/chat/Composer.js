import { messageTextSchema } from '@turnkey/domain/schemas/documents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { drafts, sendToChat } from '@/hooks/useChat';
import { fromFiles, fromPhotos, pickFiles } from '@/hooks/useFiles';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { BottomBar } from '@/kit/BottomBar';
import { FormError } from '@/kit/form/FormError';
import { TextField } from '@/kit/form/TextField';
import { IconButton } from '@/kit/IconButton';
import { MenuSheet } from '@/kit/MenuSheet';
import { sizes, space, useIsWide } from '@/theme';
import { FileLabel } from '../files/FileLabel';
import { PickProblems } from '../files/PickProblems';

const isWeb = Platform.OS === 'web';

function Attached({ files, onChange }) {
  const { t } = useTranslation();
  return (
    <ScrollView style={styles.attached} keyboardShouldPersistTaps="handled">
      {files.map((file) => (
        <View key={file.uri} style={styles.file}>
          <FileLabel name={file.name} size={file.size} />
          <IconButton
            icon="close"
            variant="plain"
            label={t('chat.detach', { name: file.name })}
            onPress={() => onChange(files.filter((other) => other !== file))}
          />
        </View>
      ))}
    </ScrollView>
  );
}

export function Composer({ onSent }) {
  const { t } = useTranslation();
  const { project } = useProject();
  const isWide = useIsWide();
  const form = useSchemaForm(messageTextSchema, { text: drafts.get(project.id) ?? '' });
  const [files, setFiles] = useState([]);
  const [problems, setProblems] = useState([]);
  const [isChoosing, setChoosing] = useState(false);

  const send = form.submit(async ({ text }) => {
    const typed = form.getValues('text');
    if (!text && files.length === 0) return;
    await sendToChat(project, text, files);
    // A quick typist has begun the next message while this one was being stored.
    const rest = form.getValues('text').replace(typed, '');
    form.reset({ text: rest });
    drafts.set(project.id, rest);
    setFiles([]);
    // In a browser the tap on the button has taken the keyboard away.
    if (text) form.setFocus('text');
    onSent();
  });

  // At a desk Enter sends and Shift+Enter breaks the line. On a phone Enter breaks it.
  function sendOnEnter(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  }

  async function attach(picker) {
    const picked = await pickFiles(picker);
    setProblems(picked.problems);
    setFiles((earlier) => [...earlier, ...picked.files]);
  }
  const sources = [
    { icon: 'image-outline', label: t('chat.photo'), onPress: () => attach(fromPhotos) },
    { icon: 'document-outline', label: t('chat.file'), onPress: () => attach(fromFiles) },
  ];

  return (
    <BottomBar style={styles.bar}>
      <PickProblems problems={problems} onDismiss={() => setProblems([])} />
      {files.length > 0 && <Attached files={files} onChange={setFiles} />}
      <FormError control={form.control} />
      <View style={styles.entry}>
        <IconButton
          icon="attach"
          label={t('chat.attach')}
          onPress={() => setChoosing(true)}
          style={styles.button}
        />
        <TextField
          control={form.control}
          name="text"
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          multiline
          onChangeText={(text) => drafts.set(project.id, text)}
          onKeyPress={isWeb && isWide ? sendOnEnter : undefined}
          style={styles.field}
          inputStyle={styles.input}
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t('chat.send')}
          onPress={send}
          style={styles.button}
        />
      </View>
      {isChoosing && (
        <MenuSheet title={t('chat.attach')} actions={sources} onClose={() => setChoosing(false)} />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'column',
    flexWrap: 'nowrap',
    alignItems: 'stretch',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  attached: { maxHeight: 130 },
  file: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs },
  entry: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  button: { marginBottom: (sizes.field - sizes.touch) / 2 },
  field: { flex: 1 },
  // A phone's field grows with its text by itself.
  input: { minHeight: sizes.button, maxHeight: 140, ...(isWeb && { fieldSizing: 'content' }) },
});
