import {
  CARD_TYPES,
  isRequest,
  NEW_CARD,
  plainFieldsOf,
  waitsUnseen,
} from '@turnkey/domain/board/cards';
import { requireSendable } from '@turnkey/domain/board/requests';
import { Refusal } from '@turnkey/domain/errors';
import { editableMoney } from '@turnkey/domain/money';
import { cardFormSchema } from '@turnkey/domain/schemas/board';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { saveCard } from '@/hooks/useCard';
import { useOpened } from '@/hooks/useResource';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { Button } from '@/kit/Button';
import { ChoiceField } from '@/kit/form/ChoiceField';
import { DateField } from '@/kit/form/DateField';
import { FormError } from '@/kit/form/FormError';
import { TextField } from '@/kit/form/TextField';
import { InfoRow } from '@/kit/InfoRow';
import { Notice } from '@/kit/Notice';
import { Sheet } from '@/kit/Sheet';
import { space } from '@/theme';
import { revealCard } from '../board/useNewCardInView';
import { AttachButton, PickedFiles } from '../files/lazyParts';
import { CARD_ICONS } from './cardLook';
import { shareOnceSent, unseeingAssigneeOf, UnseeingNotice } from './UnseeingAssignee';

const formValuesOf = (card, language) => ({
  ...plainFieldsOf(card),
  assigneeId: card.assigneeId,
  amount: card.amount ? editableMoney(card.amount, language) : '',
});

function typeHint(project, before, card) {
  if (waitsUnseen(card)) return 'card.clientCannotSee';
  if (!project.hasClient || !isRequest(card)) return undefined;
  return isRequest(before) ? 'card.readOnSave' : 'card.goesOnSave';
}

/** Edits `card`, or without one adds a card to `column`. */
export function CardSheet({ card, column = NEW_CARD.column, onClose }) {
  const { t, i18n } = useTranslation();
  const { project, viewer, can } = useProject();
  const opened = useOpened('cards', project.id, card) ?? NEW_CARD;
  const form = useSchemaForm(cardFormSchema, formValuesOf(opened, i18n.language));
  const [files, setFiles] = useState([]);
  const [shareWith, setShareWith] = useState(null);
  const [added, setAdded] = useState(null);
  const { control } = form;
  const [type, assigneeId] = useWatch({ control, name: ['type', 'assigneeId'] });
  const before = card ?? NEW_CARD;
  const onceSaved = {
    ...before,
    status: 'active',
    column: card?.column ?? column,
    // An untouched type is not sent, so a colleague's stands.
    type: type === opened.type ? before.type : type,
    assigneeId,
  };
  const hasAmount = type === 'invoice' && can('editBudget');
  const isNew = !card || opened.status === 'draft';
  const takesFiles = isNew && can('changeCardFiles', onceSaved);
  const isToShare = shareWith === unseeingAssigneeOf(project, onceSaved)?.id;
  const hint = typeHint(project, before, onceSaved);

  async function store({ amount, ...values }) {
    const assigneeName = project.team.find(({ id }) => id === assigneeId)?.name;
    const typed = { ...values, assigneeName, ...(hasAmount && { amount }) };
    requireSendable(viewer, before, { ...onceSaved, ...typed });
    if (files.length > 0 && !takesFiles) throw new Refusal('invoice_files_need_budget');

    const saved = await saveCard(project, opened, { ...typed, column, files });
    if (isNew) revealCard(saved.id);
    if (isToShare) shareOnceSent(saved, assigneeId);
  }

  const save = form.submit(async (values) => {
    await store(values);
    onClose();
  });
  const saveAndGoOn = form.submit(async (values) => {
    await store(values);
    form.reset(formValuesOf({ assigneeId, dueDate: values.dueDate }), { keepFieldsRef: true });
    setFiles([]);
    form.setFocus('title');
    setAdded(values.title);
  });

  const field = (name, label = name) => ({ control, name, label: t(`card.field.${label}`) });
  const types = CARD_TYPES.map((value) => ({
    value,
    label: t(`card.type.${value}`),
    icon: CARD_ICONS[value],
  }));
  const assignees = [
    { value: null, label: t('card.noAssignee') },
    // Someone who has entered their code and not yet their name cannot be told from others.
    ...project.team.filter(({ name }) => name).map(({ id, name }) => ({ value: id, label: name })),
  ];

  const footer = (
    <>
      <FormError control={control} />
      {added && (
        <InfoRow role="status" icon="checkmark-circle" tone="success" numberOfLines={1}>
          {t('card.added', { title: added })}
        </InfoRow>
      )}
      <View style={styles.buttons}>
        {!card && (
          <Button
            variant="secondary"
            title={t('card.saveAndGoOn')}
            onPress={saveAndGoOn}
            style={styles.button}
          />
        )}
        <Button
          title={t('common.save')}
          busy={form.isSubmitting}
          onPress={save}
          style={styles.button}
        />
      </View>
    </>
  );

  return (
    <Sheet
      title={t(card ? 'card.editing' : 'card.new')}
      dirty={form.isDirty || files.length > 0}
      onClose={onClose}
      footer={footer}
    >
      {opened.status === 'draft' && <Notice icon="eye-off-outline">{t('card.draftNote')}</Notice>}
      <TextField {...field('title')} autoFocus={!card} onSubmitEditing={save} />
      <ChoiceField {...field('type')} options={types} hint={hint ? t(hint) : undefined} />
      {hasAmount && <TextField {...field('amount')} keyboard="decimal" />}
      <TextField {...field('description')} multiline />
      <DateField {...field('dueDate')} clearable />
      <ChoiceField {...field('assigneeId', 'assignee')} options={assignees} />
      <UnseeingNotice
        card={onceSaved}
        sharing={{ value: isToShare, onChange: (isOn) => setShareWith(isOn ? assigneeId : null) }}
      />
      <PickedFiles files={files} onChange={setFiles} />
      {takesFiles && (
        <AttachButton title={t('documents.addToCard')} files={files} onChange={setFiles} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
