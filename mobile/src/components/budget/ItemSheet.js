import { ZERO } from '@turnkey/domain/budget/figures';
import { editableMoney, editableQuantity, formatMoney, lineTotal } from '@turnkey/domain/money';
import { itemEditSchema, newItemSchema } from '@turnkey/domain/schemas/budget';
import { perLanguage } from '@turnkey/domain/schemas/fields';
import { schemaIn } from '@turnkey/domain/schemas/validate';
import { useRef, useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { useProject } from '@/context/ProjectContext';
import { useOpened } from '@/hooks/useResource';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { Button } from '@/kit/Button';
import { confirmDiscard } from '@/kit/Confirm';
import { Chips } from '@/kit/form/Chips';
import { FormError } from '@/kit/form/FormError';
import { TextField } from '@/kit/form/TextField';
import { Money } from '@/kit/Money';
import { Sheet } from '@/kit/Sheet';
import { Text } from '@/kit/Text';
import { space } from '@/theme';

const UNITS = ['piece', 'area', 'length', 'set'];

// `spent` is one payment, and never a new total. Left blank, there is none.
const formSchema = perLanguage((language) =>
  z.preprocess(
    (typed) => ({ ...typed, spent: typed.spent.trim() || ZERO }),
    schemaIn(newItemSchema, language),
  ),
);

const blankLine = (unit) => ({ name: '', qty: '1', unit, unitPrice: '', spent: '' });

const typedLine = ({ name, qty, unit, unitPrice }, language) => ({
  name,
  unit,
  qty: editableQuantity(qty, language),
  unitPrice: editableMoney(unitPrice, language),
  spent: '',
});

function LiveTotal({ control }) {
  const { t, i18n } = useTranslation();
  const [qty, unitPrice] = useWatch({ control, name: ['qty', 'unitPrice'] });
  const { data } = schemaIn(itemEditSchema, i18n.language).safeParse({ qty, unitPrice });
  return (
    <View style={styles.total}>
      <Text tone="muted">{t('budget.lineTotal')}</Text>
      {data ? (
        <Money testID="line-total" amount={lineTotal(data.qty, data.unitPrice)} variant="heading" />
      ) : (
        <Text variant="heading">—</Text>
      )}
    </View>
  );
}

/** Edits `item`, or adds lines to `section` one after another. */
export function ItemSheet({ item, section, actions, openSheet, onClose }) {
  const { t, i18n } = useTranslation();
  const opened = useOpened('budget', useProject().project.id, item);
  const [lastAdded, setLastAdded] = useState(null);
  const units = UNITS.map((key) => t(`budget.units.${key}`));
  const form = useSchemaForm(
    formSchema,
    opened ? typedLine(opened, i18n.language) : blankLine(units[0]),
  );
  const { control } = form;
  const nameInput = useRef(null);
  const qtyInput = useRef(null);
  const priceInput = useRef(null);

  async function saveChanges({ spent, ...fields }) {
    await actions.editItem(opened, fields);
    if (spent !== ZERO) await actions.pay(item, spent);
  }

  const save = form.submit(async (line) => {
    await (opened ? saveChanges(line) : actions.addItem(section, line));
    onClose();
  });
  // After a run of lines, the blank form that is left has nothing to save.
  const finish = lastAdded && !form.isDirty ? onClose : save;
  const saveAndNext = () =>
    form.submit(async (line) => {
      await actions.addItem(section, line);
      form.reset(blankLine(line.unit), { keepFieldsRef: true });
      setLastAdded(line.name);
      nameInput.current?.focus();
    })();
  const openExpenses = async () => {
    if (!form.isDirty || (await confirmDiscard())) openSheet({ kind: 'expenses', item });
  };

  const field = { control, submitBehavior: 'submit', blurOnSubmit: false, returnKeyType: 'next' };
  const number = { ...field, keyboard: 'decimal', selectTextOnFocus: true, style: styles.grow };
  const last = { ...number, returnKeyType: 'done', onSubmitEditing: opened ? save : saveAndNext };

  const footer = (
    <>
      <FormError control={control} />
      <LiveTotal control={control} />
      <View style={styles.row}>
        <Button
          variant="secondary"
          title={opened ? t('budget.expenses') : t('common.done')}
          onPress={opened ? openExpenses : finish}
        />
        <Button
          title={opened ? t('common.save') : t('budget.saveAndNext')}
          busy={form.isSubmitting}
          onPress={opened ? save : saveAndNext}
          style={styles.grow}
        />
      </View>
    </>
  );

  return (
    <Sheet
      title={opened ? t('budget.item') : t('budget.newItem', { name: section.name })}
      dirty={form.isDirty}
      onClose={onClose}
      footer={footer}
      contentStyle={styles.content}
    >
      <TextField
        {...field}
        ref={nameInput}
        name="name"
        label={t('budget.name')}
        hint={lastAdded && t('budget.added', { name: lastAdded })}
        autoFocus={!opened}
        onSubmitEditing={() => qtyInput.current.focus()}
      />
      <View style={styles.row}>
        <TextField
          {...number}
          ref={qtyInput}
          name="qty"
          label={t('budget.qty')}
          onSubmitEditing={() => priceInput.current.focus()}
        />
        <TextField {...last} ref={priceInput} name="unitPrice" label={t('budget.unitPrice')} />
      </View>
      <View style={styles.row}>
        <TextField
          {...last}
          name="unit"
          keyboard="text"
          autoCapitalize="none"
          label={t('budget.unit')}
        />
        <TextField
          {...last}
          name="spent"
          label={t('budget.payment')}
          placeholder="0"
          hint={
            item &&
            item.spent !== ZERO &&
            t('budget.onTopOf', { sum: formatMoney(item.spent, i18n.language) })
          }
        />
      </View>
      <Controller
        control={control}
        name="unit"
        render={({ field: { value, onChange } }) => (
          <Chips
            label={t('budget.unit')}
            options={units.map((unit) => ({ value: unit, label: unit }))}
            value={value}
            onChange={onChange}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingBottom: space.xs },
  row: { flexDirection: 'row', gap: space.sm },
  grow: { flex: 1 },
  total: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
});
