import { SECTIONS } from '@turnkey/domain/rights';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/kit/Badge';
import { InfoRow } from '@/kit/InfoRow';
import { Panel } from '@/kit/Panel';
import { Text } from '@/kit/Text';
import { space } from '@/theme';
import { formatPhone } from '@/utils/formatPhone';
import { memberTitle } from './memberTitle';

const LEVEL_ICONS = { edit: 'create-outline', view: 'eye-outline' };

function RightsSummary({ rights }) {
  const { t } = useTranslation();
  const sectionsAt = (level) => SECTIONS.filter((section) => rights[section] === level);
  const levels = Object.keys(LEVEL_ICONS).filter((level) => sectionsAt(level).length > 0);
  if (levels.length === 0) return <InfoRow icon="albums-outline">{t('people.cardsOnly')}</InfoRow>;

  return levels.map((level) => {
    const names = sectionsAt(level).map((section) => t(`people.section.${section}`).toLowerCase());
    return (
      <InfoRow key={level} icon={LEVEL_ICONS[level]}>
        {`${t(`people.level.${level}`)}: ${names.join(', ')}`}
      </InfoRow>
    );
  });
}

export function MemberPanel({ member, onPress }) {
  const { t } = useTranslation();
  const { name, phone, role, rights, status } = member;
  return (
    <Panel onPress={onPress}>
      <View style={styles.heading}>
        <Text variant="strong" numberOfLines={2} style={styles.name}>
          {memberTitle(member)}
        </Text>
        <Badge tone={status === 'active' ? 'success' : 'neutral'}>
          {t(`people.status.${status}`)}
        </Badge>
      </View>
      {name ? <InfoRow icon="call-outline">{formatPhone(phone)}</InfoRow> : null}
      {role === 'staff' && <RightsSummary rights={rights} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
});
