import { newSectionSchema } from '@turnkey/domain/schemas/budget';
import { useTranslation } from 'react-i18next';
import { useProject } from '@/context/ProjectContext';
import { useOpened } from '@/hooks/useResource';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { SubmitButton } from '@/kit/form/SubmitButton';
import { TextField } from '@/kit/form/TextField';
import { Sheet } from '@/kit/Sheet';

/** Names a new section, or renames `section`. */
export function SectionSheet({ section, actions, goToSection, onClose }) {
  const { t } = useTranslation();
  const opened = useOpened('budget', useProject().project.id, section);
  const form = useSchemaForm(newSectionSchema, { name: section?.name ?? '' });
  const save = form.submit(async (typed) => {
    if (opened) await actions.editSection(opened, typed);
    else goToSection((await actions.addSection(typed)).body.id);
    onClose();
  });

  return (
    <Sheet
      title={section ? t('budget.rename') : t('budget.newSection')}
      dirty={form.isDirty}
      onClose={onClose}
      footer={<SubmitButton form={form} onPress={save} />}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('budget.sectionName')}
        placeholder={t('budget.sectionExample')}
        autoFocus
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
