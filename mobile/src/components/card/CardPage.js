import { isRequest } from '@turnkey/domain/board/cards';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { serverUrl } from '@/config/serverUrl';
import { useProject } from '@/context/ProjectContext';
import { cardSubject, deleteCard } from '@/hooks/useCard';
import { useNewComment } from '@/hooks/useComments';
import { Button } from '@/kit/Button';
import { goBack, Header } from '@/kit/Header';
import { shareText } from '@/kit/shareText';
import { space } from '@/theme';
import { InvoiceRecord } from '../budget/lazyParts';
import { CardFiles } from '../files/lazyParts';
import { Screen } from '../page/Screen';
import { CardSharing } from '../people/CardSharing';
import { sectionLink } from '../projects/projectLinks';
import { CardSheet } from './CardSheet';
import { CardSummary } from './CardSummary';
import { CommentComposer } from './CommentComposer';
import { CommentThread } from './CommentThread';
import { MoveMenu } from './MoveMenu';
import { UnseeingNotice } from './UnseeingAssignee';

export function CardPage({ card, back }) {
  const { t } = useTranslation();
  const { project, can } = useProject();
  const [sheet, setSheet] = useState(null);
  const comment = useNewComment();
  const close = () => setSheet(null);
  const remove = async () => (await deleteCard(card)) && goBack(back);

  function remind() {
    const link = serverUrl + sectionLink({ ...project, role: 'client' }, `cards/${card.id}`);
    const line = card.type === 'invoice' ? 'card.reminderToPay' : 'card.reminder';
    shareText(`${t(line, { subject: cardSubject(card) })}\n${link}`);
  }

  const header = (
    <Header
      title={t(`card.type.${card.type}`)}
      subtitle={project.name}
      back={back}
      dirty={comment.isBegun}
      action={
        can('deleteCard', card) && {
          icon: 'trash-outline',
          label: t('card.delete'),
          onPress: remove,
        }
      }
    />
  );
  const opens = (name) => ({
    variant: 'secondary',
    style: styles.action,
    onPress: () => setSheet(name),
  });

  return (
    <Screen scroll header={header}>
      <CardSummary card={card} />
      <UnseeingNotice card={card} />
      <InvoiceRecord card={card} />
      {can('moveCard', card) && (
        <View style={styles.actions}>
          {can('editBoard') && (
            <Button icon="create-outline" title={t('common.edit')} {...opens('edit')} />
          )}
          <Button icon="swap-horizontal" title={t('card.move')} {...opens('move')} />
          {isRequest(card) && project.hasClient && (
            <Button
              icon="share-outline"
              variant="secondary"
              title={t('card.remind')}
              onPress={remind}
              style={styles.action}
            />
          )}
        </View>
      )}
      <CardFiles card={card} />
      {can('managePeople') && card.status === 'active' && <CardSharing card={card} />}
      <CommentThread card={card} />
      {can('commentOnCard', card) && <CommentComposer card={card} comment={comment} />}
      {sheet === 'edit' && can('editBoard') && <CardSheet card={card} onClose={close} />}
      {sheet === 'move' && <MoveMenu card={card} onClose={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
