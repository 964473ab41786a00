import { useTranslation } from 'react-i18next';
import { TextField } from '@/kit/form/TextField';

export function ProjectFields({ control, autoFocus }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('projects.name')}
        placeholder={t('projects.nameExample')}
        icon="home-outline"
        autoFocus={autoFocus}
      />
      <TextField
        control={control}
        name="address"
        label={t('projects.address')}
        icon="location-outline"
      />
    </>
  );
}
