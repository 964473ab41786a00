import { reachesClient } from '@turnkey/domain/board/cards';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { addComment } from '@/hooks/useCard';
import { useComments } from '@/hooks/useComments';
import { Button } from '@/kit/Button';
import { Chips } from '@/kit/form/Chips';
import { Field } from '@/kit/form/Field';
import { FormError } from '@/kit/form/FormError';
import { TextField } from '@/kit/form/TextField';
import { space } from '@/theme';
import { AttachButton, PickedFiles } from '../files/lazyParts';

/** A client's comment turns the composer to them, but never one that is begun for the team. */
function useReaders(card, isBegun) {
  const last = useComments(card).data?.comments.at(-1);
  const [choice, setChoice] = useState({ forClient: false });
  if (last?.isFromClient && choice.afterId !== last.id && !isBegun) {
    setChoice({ forClient: true, afterId: last.id });
  }
  return [choice.forClient, (forClient) => setChoice({ forClient, afterId: last?.id })];
}

/** `comment` is from `useNewComment`. */
export function CommentComposer({ card, comment: { form, files, setFiles, isBegun } }) {
  const { t } = useTranslation();
  const isClient = useProject().viewer.role === 'client';
  const choosesReaders = reachesClient(card) && !isClient;
  const [forClient, setForClient] = useReaders(card, isBegun);

  const send = form.submit(async ({ text }) => {
    await addComment(card, { text, files, forClient: choosesReaders ? forClient : isClient });
    form.reset();
    setFiles([]);
  });

  return (
    <>
      <TextField
        control={form.control}
        name="text"
        label={t('card.comment')}
        hint={choosesReaders ? undefined : t(isClient ? 'card.allRead' : 'card.teamReads')}
        multiline
      />
      <PickedFiles files={files} onChange={setFiles} />
      {choosesReaders && (
        <Field label={t('card.readers')}>
          <Chips
            label={t('card.readers')}
            value={forClient}
            onChange={setForClient}
            options={[
              { value: false, label: t('card.forTeam'), icon: 'lock-closed-outline' },
              { value: true, label: t('card.forClient'), icon: 'eye-outline' },
            ]}
          />
        </Field>
      )}
      <FormError control={form.control} />
      <View style={styles.buttons}>
        <AttachButton files={files} onChange={setFiles} />
        <Button
          variant={isClient ? 'secondary' : 'primary'}
          title={t('card.send')}
          busy={form.isSubmitting}
          onPress={send}
          style={styles.send}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  send: { flex: 1 },
});
