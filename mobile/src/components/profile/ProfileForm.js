import { profileSchema } from '@turnkey/domain/schemas/profile';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/context/UserContext';
import { editProfile } from '@/hooks/useAccount';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { SubmitButton } from '@/kit/form/SubmitButton';
import { TextField } from '@/kit/form/TextField';

export function StudioNameField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="studioName"
      label={t('profile.studioName')}
      hint={t('profile.studioNameHint')}
      icon="business-outline"
      {...props}
    />
  );
}

/** The user's name and, `withStudio`, their studio's. */
export function ProfileForm({ withStudio, submitTitle, onSaved }) {
  const { t } = useTranslation();
  const user = useUser();
  const form = useSchemaForm(profileSchema, {
    name: user?.name ?? '',
    ...(withStudio && { studioName: user?.studioName ?? '' }),
  });
  const save = form.submit(async (values) => {
    await editProfile(values);
    onSaved?.();
  });

  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label={t('profile.name')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={withStudio ? () => form.setFocus('studioName') : save}
      />
      {withStudio && <StudioNameField control={form.control} onSubmitEditing={save} />}
      <SubmitButton form={form} title={submitTitle} onPress={save} />
    </>
  );
}
