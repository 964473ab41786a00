import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/kit/Icon';
import { Panel } from '@/kit/Panel';
import { Text } from '@/kit/Text';
import { colors, radius, space } from '@/theme';
import { LanguageChips } from '../profile/LanguageChips';

/** The frame of each step of signing in. */
export function Welcome({ children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.page}>
      <View style={styles.brand}>
        <View style={styles.mark}>
          <Icon name="key" size={36} tone="text" />
        </View>
        <Text role="heading" variant="display">
          {t('common.appName')}
        </Text>
        <Text tone="muted" style={styles.tagline}>
          {t('signIn.tagline')}
        </Text>
      </View>
      <Panel style={styles.form}>{children}</Panel>
      <LanguageChips style={styles.languages} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    gap: space.xxl,
    paddingTop: space.xxxl,
  },
  brand: { alignItems: 'center', gap: space.sm },
  mark: { padding: space.lg, borderRadius: radius.xl, backgroundColor: colors.accent },
  tagline: { textAlign: 'center' },
  form: { gap: space.lg },
  languages: { justifyContent: 'center' },
});
