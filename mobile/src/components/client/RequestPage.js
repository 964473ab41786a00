import { isRequest } from '@turnkey/domain/board/cards';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewComment } from '@/hooks/useComments';
import { useDecision } from '@/hooks/useDecision';
import { Notice } from '@/kit/Notice';
import { CommentComposer } from '../card/CommentComposer';
import { CommentThread } from '../card/CommentThread';
import { CardFiles } from '../files/lazyParts';
import { Answers } from './Answers';
import { ClientScreen } from './ClientScreen';
import { RequestPanel } from './RequestPanel';

export function RequestPage({ card, back }) {
  const { t } = useTranslation();
  const comment = useNewComment();
  const sending = useDecision(card);
  // A reply may be lost although the answer arrived, and then the card shows it.
  const failure = !(sending.error?.isPassing && !isRequest(card)) && sending.error;

  const { getValues, reset } = comment.form;
  useEffect(() => {
    // An answer's words stay in the composer until they are on the card.
    if (card.clientAnswer === getValues('text').trim()) reset();
  }, [card.clientAnswer, getValues, reset]);

  return (
    <ClientScreen scroll title={t('client.request')} back={back} dirty={comment.isBegun}>
      <RequestPanel card={card} whole />
      <CardFiles card={card} />
      {failure && <Notice tone="danger">{failure.message}</Notice>}
      <Answers card={card} form={comment.form} sending={sending} />
      <CommentThread card={card} />
      <CommentComposer card={card} comment={comment} />
    </ClientScreen>
  );
}
