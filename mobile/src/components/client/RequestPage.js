import { DECISIONS, isRequest } from '@turnkey/domain/board/cards';
import { formatMoney } from '@turnkey/domain/money';
import { newCommentSchema } from '@turnkey/domain/schemas/board';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDecision } from '@/hooks/useDecision';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { Button } from '@/kit/Button';
import { confirm } from '@/kit/Confirm';
import { InfoRow } from '@/kit/InfoRow';
import { Notice } from '@/kit/Notice';
import { space } from '@/theme';
import { CommentComposer } from '../card/CommentComposer';
import { CommentThread } from '../card/CommentThread';
import { ClientScreen } from './ClientScreen';
import { RequestPanel } from './RequestPanel';

function Answers({ card, sending }) {
  const { t, i18n } = useTranslation();
  const isOnline = useIsOnline();

  // The version is that of the card as it read at the press, whatever arrives meanwhile.
  async function answer(decision) {
    const { title, amount, version } = card;
    const subject = amount ? `${title}, ${formatMoney(amount, i18n.language)}` : title;
    const agreed = await confirm({
      title: t(`client.confirm.${decision}`),
      text: t('client.confirmText', { subject }),
      confirmLabel: t(`client.decide.${decision}`),
      danger: decision === 'rejected',
    });
    if (agreed) sending.mutate({ decision, version });
  }

  return (
    <>
      <View style={styles.answers}>
        {DECISIONS[card.type].map((decision) => (
          <Button
            key={decision}
            title={t(`client.decide.${decision}`)}
            variant={decision === 'rejected' ? 'danger' : 'primary'}
            busy={sending.isPending && sending.variables.decision === decision}
            disabled={!isOnline || (sending.isPending && sending.variables.decision !== decision)}
            onPress={() => answer(decision)}
            style={styles.answer}
          />
        ))}
      </View>
      {!isOnline && <InfoRow icon="cloud-offline-outline">{t('client.offline')}</InfoRow>}
    </>
  );
}

export function RequestPage({ card, back }) {
  const { t } = useTranslation();
  const comment = useSchemaForm(newCommentSchema, { text: '', forClient: true });
  const sending = useDecision(card);
  // A reply may be lost although the answer arrived, and then the card shows it.
  const failure = !(sending.error?.isPassing && !isRequest(card)) && sending.error;

  return (
    <ClientScreen scroll title={t('client.request')} back={back} dirty={comment.isDirty}>
      <RequestPanel card={card} whole />
      {failure && <Notice tone="danger">{failure.message}</Notice>}
      {isRequest(card) && <Answers card={card} sending={sending} />}
      <CommentThread card={card} />
      <CommentComposer card={card} form={comment} />
    </ClientScreen>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  answer: { flexGrow: 1 },
});
