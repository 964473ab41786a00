import { isRequest, wasAnswered } from '@turnkey/domain/board/cards';
import { useTranslation } from 'react-i18next';
import { useProject } from '@/context/ProjectContext';
import { addComment } from '@/hooks/useCard';
import { ChoiceField } from '@/kit/form/ChoiceField';
import { SubmitButton } from '@/kit/form/SubmitButton';
import { TextField } from '@/kit/form/TextField';

/** `form` is the page's, which asks before it leaves an unsent comment behind. */
export function CommentComposer({ card, form }) {
  const { t } = useTranslation();
  const { control } = form;
  const clientSeesCard = isRequest(card) || wasAnswered(card);
  const isClient = useProject().viewer.role === 'client';
  const choosesReaders = clientSeesCard && !isClient;

  const send = form.submit(async ({ text, forClient }) => {
    const comment = { text, forClient: clientSeesCard && forClient };
    await addComment(card, comment);
    form.reset({ text: '', forClient: comment.forClient });
  });

  return (
    <>
      <TextField
        control={control}
        name="text"
        label={t('card.comment')}
        hint={choosesReaders ? undefined : t(isClient ? 'card.allRead' : 'card.teamReads')}
        multiline
      />
      {choosesReaders && (
        <ChoiceField
          control={control}
          name="forClient"
          label={t('card.readers')}
          options={[
            { value: false, label: t('card.forTeam') },
            { value: true, label: t('card.forClient') },
          ]}
        />
      )}
      <SubmitButton
        variant={isClient ? 'secondary' : 'primary'}
        form={form}
        title={t('card.send')}
        onPress={send}
      />
    </>
  );
}
