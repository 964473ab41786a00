import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { usePrivacyUrl } from '@/hooks/usePrivacyUrl';
import { Tappable } from '@/kit/Tappable';
import { Text } from '@/kit/Text';
import { sizes } from '@/theme';

export function PrivacyNote() {
  const { t } = useTranslation();
  const url = usePrivacyUrl();
  if (!url) return null;
  return (
    <Tappable role="link" style={styles.note} onPress={() => Linking.openURL(url)}>
      <Text variant="small" tone="muted">
        {t('signIn.consent')}{' '}
        <Text variant="small" tone="link" style={styles.policy}>
          {t('signIn.policy')}
        </Text>
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: sizes.touch, justifyContent: 'center' },
  policy: { textDecorationLine: 'underline' },
});
