import { CARD_TYPES, NEW_CARD, waitsUnseen } from '@turnkey/domain/board/cards';
import { editableMoney } from '@turnkey/domain/money';
import { cardEditSchema } from '@turnkey/domain/schemas/board';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProject } from '@/context/ProjectContext';
import { submitCardEdit } from '@/hooks/useCard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { ChoiceField } from '@/kit/form/ChoiceField';
import { DateField } from '@/kit/form/DateField';
import { SubmitButton } from '@/kit/form/SubmitButton';
import { TextField } from '@/kit/form/TextField';
import { Notice } from '@/kit/Notice';
import { Sheet } from '@/kit/Sheet';
import { submitEdit } from '@/sync';
import { changedFields } from '@/utils/changedFields';
import { revealCard } from '../board/useNewCardInView';
import { CARD_ICONS } from './cardLook';

const formValuesOf = (
  { type, title = '', description, dueDate, assigneeId, amount },
  language,
) => ({
  type,
  title,
  description,
  dueDate,
  assigneeId,
  amount: amount ? editableMoney(amount, language) : '',
});

/** Edits `card`, or without one adds a card to `column`. */
export function CardSheet({ card, column = NEW_CARD.column, onClose }) {
  const { t, i18n } = useTranslation();
  const { project, can } = useProject();
  // Compared with the card as it was opened, so that what others change meanwhile is not undone.
  const [opened] = useState(card ?? NEW_CARD);
  const form = useSchemaForm(cardEditSchema, formValuesOf(opened, i18n.language));
  const { control, resetField } = form;
  const chosenType = useWatch({ control, name: 'type' });
  const hasAmount = chosenType === 'invoice' && can('editBudget');
  const onceSaved = { status: 'active', column: card?.column ?? column, type: chosenType };

  useEffect(() => {
    // A mistyped amount must not block the form once its field is hidden.
    if (!hasAmount) resetField('amount');
  }, [hasAmount, resetField]);

  const save = form.submit(async ({ amount, ...values }) => {
    const body = changedFields(opened, values);
    if (hasAmount && (body.type || amount !== opened.amount)) body.amount = amount;
    if (opened.status === 'draft') body.status = 'active';
    const assignee = project.team.find(({ id }) => id === body.assigneeId);
    const local = 'assigneeId' in body ? { assigneeName: assignee?.name ?? null } : undefined;

    if (!card) {
      const edit = { projectId: project.id, body: { ...body, column }, local, label: body.title };
      revealCard((await submitEdit('createCard', edit)).id);
    } else if (Object.keys(body).length > 0) {
      await submitCardEdit('editCard', card, { body, local });
      if (opened.status === 'draft') revealCard(card.id);
    }
    onClose();
  });

  const field = (name, label = name) => ({ control, name, label: t(`card.field.${label}`) });
  const types = CARD_TYPES.map((type) => ({
    value: type,
    label: t(`card.type.${type}`),
    icon: CARD_ICONS[type],
  }));
  const assignees = [
    { value: null, label: t('card.noAssignee') },
    // Someone who has entered their code and not yet their name cannot be told from others.
    ...project.team.filter(({ name }) => name).map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <Sheet
      title={t(card ? 'card.editing' : 'card.new')}
      dirty={form.isDirty}
      onClose={onClose}
      footer={<SubmitButton form={form} onPress={save} />}
    >
      {opened.status === 'draft' && <Notice icon="eye-off-outline">{t('card.draftNote')}</Notice>}
      <TextField {...field('title')} autoFocus={!card} onSubmitEditing={save} />
      <ChoiceField
        {...field('type')}
        options={types}
        hint={waitsUnseen(onceSaved) ? t('card.clientCannotSee') : undefined}
      />
      {hasAmount && <TextField {...field('amount')} keyboard="decimal" />}
      <TextField {...field('description')} multiline />
      <DateField {...field('dueDate')} clearable />
      <ChoiceField {...field('assigneeId', 'assignee')} options={assignees} />
    </Sheet>
  );
}
