import { documentSettingsSchema } from '@turnkey/domain/schemas/documents';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { ChoiceField } from '@/kit/form/ChoiceField';
import { SubmitButton } from '@/kit/form/SubmitButton';
import { SwitchField } from '@/kit/form/SwitchField';
import { TextField } from '@/kit/form/TextField';
import { Sheet } from '@/kit/Sheet';
import { useCategories } from './useCategories';

/** The category and client visibility of files about to be uploaded; of a document, its name too. */
export function SettingsSheet({ title, action, initial, onSave, onClose, children }) {
  const { t } = useTranslation();
  const form = useSchemaForm(documentSettingsSchema, initial);
  const { control } = form;
  const isEstimate = useWatch({ control, name: 'category' }) === 'estimate';
  const options = useCategories().map((value) => ({
    value,
    label: t(`documents.category.${value}`),
  }));
  const save = form.submit(async (settings) => {
    await onSave(settings);
    onClose();
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      dirty={Boolean(initial.fileName) && form.isDirty}
      footer={<SubmitButton form={form} title={action} onPress={save} />}
    >
      {children}
      {initial.fileName && (
        <TextField
          control={control}
          name="fileName"
          label={t('documents.name')}
          onSubmitEditing={save}
        />
      )}
      <ChoiceField
        control={control}
        name="category"
        label={t('documents.categoryLabel')}
        hint={isEstimate ? t('documents.estimateHint') : undefined}
        options={options}
      />
      <SwitchField control={control} name="clientVisible" label={t('documents.showToClient')} />
    </Sheet>
  );
}
