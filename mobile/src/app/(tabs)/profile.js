import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '@/components/page/Screen';
import { LanguageChips } from '@/components/profile/LanguageChips';
import { ProfileForm } from '@/components/profile/ProfileForm';
import { useUser } from '@/context/UserContext';
import { signOut, useFreshProfile } from '@/hooks/useAccount';
import { useProjects } from '@/hooks/useProjects';
import { Button } from '@/kit/Button';
import { Field } from '@/kit/form/Field';
import { Header } from '@/kit/Header';
import { InfoRow } from '@/kit/InfoRow';
import { Panel } from '@/kit/Panel';
import { showToast } from '@/kit/Toast';
import { space } from '@/theme';
import { formatPhone } from '@/utils/formatPhone';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const user = useUser();
  useFreshProfile();
  const ownsProject = useProjects().data?.projects.some(({ role }) => role === 'owner');
  if (!user) return null;
  // Someone who was handed a project has never been asked for their studio's name.
  const withStudio = Boolean(user.studioName || ownsProject);

  return (
    <Screen scroll header={<Header title={t('profile.title')} />}>
      <Panel style={styles.panel}>
        <InfoRow icon="call-outline">{formatPhone(user.phone)}</InfoRow>
        <ProfileForm
          key={`${user.name}/${user.studioName}/${withStudio}`}
          withStudio={withStudio}
          onSaved={() => showToast({ text: t('profile.saved') })}
        />
      </Panel>
      <Panel>
        <Field label={t('profile.language')}>
          <LanguageChips />
        </Field>
      </Panel>
      <Button
        variant="secondary"
        icon="log-out-outline"
        title={t('profile.signOut')}
        onPress={signOut}
      />
      <Button
        variant="plain"
        title={t('account.deleteAccount')}
        onPress={() => router.push('/delete-account')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.lg },
});
