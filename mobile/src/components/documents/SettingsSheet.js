import { documentSettingsSchema } from '@turnkey/domain/schemas/documents';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { ChoiceField } from '@/kit/form/ChoiceField';
import { SubmitButton } from '@/kit/form/SubmitButton';
import { SwitchField } from '@/kit/form/SwitchField';
import { Sheet } from '@/kit/Sheet';
import { useCategories } from './useCategories';

/** The category and client visibility of a document, or of files about to be uploaded. */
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
      footer={<SubmitButton form={form} title={action} onPress={save} />}
    >
      {children}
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
