import { CARD_TYPES, NEW_CARD, plainFieldsOf, waitsUnseen } from '@turnkey/domain/board/cards';
import { editableMoney } from '@turnkey/domain/money';
import { cardEditSchema } from '@turnkey/domain/schemas/board';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProject } from '@/context/ProjectContext';
import { createCard, editCard } from '@/hooks/useCard';
import { useOpened } from '@/hooks/useResource';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { ChoiceField } from '@/kit/form/ChoiceField';
import { DateField } from '@/kit/form/DateField';
import { SubmitButton } from '@/kit/form/SubmitButton';
import { TextField } from '@/kit/form/TextField';
import { Notice } from '@/kit/Notice';
import { Sheet } from '@/kit/Sheet';
import { revealCard } from '../board/useNewCardInView';
import { CARD_ICONS } from './cardLook';

const formValuesOf = (card, language) => ({
  ...plainFieldsOf(card),
  assigneeId: card.assigneeId,
  amount: card.amount ? editableMoney(card.amount, language) : '',
});

/** Edits `card`, or without one adds a card to `column`. */
export function CardSheet({ card, column = NEW_CARD.column, onClose }) {
  const { t, i18n } = useTranslation();
  const { project, can } = useProject();
  const opened = useOpened('cards', project.id, card) ?? NEW_CARD;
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
    const assigneeName = project.team.find(({ id }) => id === values.assigneeId)?.name;
    const typed = { ...values, assigneeName, ...(hasAmount && { amount }) };
    if (!card) {
      revealCard((await createCard(project, { ...typed, column })).id);
    } else {
      await editCard(opened, typed);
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
