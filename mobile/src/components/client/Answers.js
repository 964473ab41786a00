import { DECISIONS, isRequest } from '@turnkey/domain/board/cards';
import { Refusal } from '@turnkey/domain/errors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cardSubject } from '@/hooks/useCard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { Button } from '@/kit/Button';
import { TextField } from '@/kit/form/TextField';
import { InfoRow } from '@/kit/InfoRow';
import { Sheet } from '@/kit/Sheet';
import { Text } from '@/kit/Text';
import { space } from '@/theme';

function AnswerSheet({ card, decision, form, sending, onClose }) {
  const { t } = useTranslation();

  const send = form.submit(({ text: answer }) => {
    if (decision === 'answered' && !answer) throw new Refusal('answer_needed', { field: 'text' });
    sending.mutate({ decision, answer, version: card.version });
    onClose();
  });
  function close() {
    form.clearErrors();
    onClose();
  }

  return (
    <Sheet
      title={t(`client.confirm.${decision}`)}
      onClose={close}
      footer={
        <Button
          title={t(`client.decide.${decision}`)}
          variant={decision === 'rejected' ? 'danger' : 'primary'}
          onPress={send}
        />
      }
    >
      <Text>{cardSubject(card)}</Text>
      <TextField
        control={form.control}
        name="text"
        label={t(`client.words.${decision}`)}
        hint={t('client.confirmText')}
        autoFocus={decision === 'answered' || decision === 'rejected'}
        multiline
      />
    </Sheet>
  );
}

/**
 * The words that go with an answer are the text of the page's comment `form`. So what was typed
 * there first goes along, and words that could not be sent are still there.
 */
export function Answers({ card, form, sending }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // With the card as it read at the press, whatever arrives meanwhile.
  const [chosen, setChosen] = useState(null);
  const going = sending.isPending && sending.variables.decision;

  return (
    <>
      {isRequest(card) && (
        <View style={styles.answers}>
          {DECISIONS[card.type].map((decision, index) => (
            <Button
              key={decision}
              title={t(`client.decide.${decision}`)}
              variant={decision === 'rejected' ? 'danger' : index > 0 ? 'secondary' : 'primary'}
              busy={going === decision}
              disabled={!isOnline || (sending.isPending && going !== decision)}
              onPress={() => setChosen({ card, decision })}
              style={decision === 'answered' ? styles.whole : styles.answer}
            />
          ))}
        </View>
      )}
      {isRequest(card) && !isOnline && (
        <InfoRow icon="cloud-offline-outline">{t('client.offline')}</InfoRow>
      )}
      {chosen && (
        <AnswerSheet {...chosen} form={form} sending={sending} onClose={() => setChosen(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  answer: { flexGrow: 1 },
  whole: { width: '100%' },
});
