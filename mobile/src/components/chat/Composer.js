import { messageTextSchema } from '@turnkey/domain/schemas/documents';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { draftOf } from '@/hooks/drafts';
import { sendMessage } from '@/hooks/useChat';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { BottomBar } from '@/kit/BottomBar';
import { FormError } from '@/kit/form/FormError';
import { TextField } from '@/kit/form/TextField';
import { IconButton } from '@/kit/IconButton';
import { sizes, space, useIsWide } from '@/theme';
import { useStore } from '@/utils/useStore';
import { AttachButton } from '../files/AttachButton';
import { PickedFiles } from '../files/PickedFiles';

const isWeb = Platform.OS === 'web';

export function Composer({ onSent }) {
  const { t } = useTranslation();
  const { project } = useProject();
  const isWide = useIsWide();
  const draft = draftOf(project.id, 'chat', 'writeInChat');
  const form = useSchemaForm(messageTextSchema, { text: '' }, draft);
  const { files = [] } = useStore(draft);
  const setFiles = (chosen) => draft.set({ ...draft.get(), files: chosen });

  const send = form.submit(async ({ text }) => {
    const typed = form.getValues('text');
    if (!text && files.length === 0) return;
    await sendMessage(project, text, files);
    // A quick typist has begun the next message while this one was being stored.
    const rest = { text: form.getValues('text').replace(typed, '') };
    draft.set(rest);
    form.reset(rest);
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

  return (
    <BottomBar style={styles.bar}>
      <PickedFiles files={files} onChange={setFiles} />
      <FormError control={form.control} />
      <View style={styles.entry}>
        <AttachButton files={files} onChange={setFiles} style={styles.button} />
        <TextField
          control={form.control}
          name="text"
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          multiline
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
  entry: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  button: { marginBottom: (sizes.field - sizes.touch) / 2 },
  field: { flex: 1 },
  // A phone's field grows with its text by itself.
  input: { minHeight: sizes.button, maxHeight: 140, ...(isWeb && { fieldSizing: 'content' }) },
});
