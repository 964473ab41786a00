import { newCommentSchema } from '@turnkey/domain/schemas/board';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { deleteCard } from '@/hooks/useCard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { Button } from '@/kit/Button';
import { goBack, Header } from '@/kit/Header';
import { space } from '@/theme';
import { Screen } from '../page/Screen';
import { CardSharing } from '../people/CardSharing';
import { CardSheet } from './CardSheet';
import { CardSummary } from './CardSummary';
import { CommentComposer } from './CommentComposer';
import { CommentThread } from './CommentThread';
import { MoveMenu } from './MoveMenu';

export function CardPage({ card, back }) {
  const { t } = useTranslation();
  const { project, can } = useProject();
  const [sheet, setSheet] = useState(null);
  const comment = useSchemaForm(newCommentSchema, { text: '', forClient: false });
  const close = () => setSheet(null);
  const remove = async () => (await deleteCard(card)) && goBack(back);

  const header = (
    <Header
      title={t(`card.type.${card.type}`)}
      subtitle={project.name}
      back={back}
      dirty={comment.isDirty}
      action={
        can('editBoard') && { icon: 'trash-outline', label: t('card.delete'), onPress: remove }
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
      {can('moveCard', card) && (
        <View style={styles.actions}>
          {can('editBoard') && (
            <Button icon="create-outline" title={t('common.edit')} {...opens('edit')} />
          )}
          <Button icon="swap-horizontal" title={t('card.move')} {...opens('move')} />
        </View>
      )}
      {can('managePeople') && card.status === 'active' && <CardSharing card={card} />}
      <CommentThread card={card} />
      {can('commentOnCard', card) && <CommentComposer card={card} form={comment} />}
      {sheet === 'edit' && <CardSheet card={card} onClose={close} />}
      {sheet === 'move' && <MoveMenu card={card} onClose={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
