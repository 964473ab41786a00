import { yearOf } from '@turnkey/domain/dates';
import { lengthOf } from '@turnkey/domain/schedule/describe';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsPending } from '@/hooks/useResource';
import { Badge } from '@/kit/Badge';
import { Icon } from '@/kit/Icon';
import { PendingMark } from '@/kit/PendingMark';
import { Tappable } from '@/kit/Tappable';
import { Text } from '@/kit/Text';
import { colors, space, tones } from '@/theme';
import { formatDateRange } from '@/utils/dates';
import { StageBar } from './TimeScale';

const LOOKS = {
  planned: { tone: 'neutral', bar: colors.fieldLine },
  active: { tone: 'accent', bar: colors.accent },
  paused: { tone: 'warning', bar: colors.warning },
  done: { tone: 'success', bar: tones.success.edge },
};

export function StageRow({ stage, scale, today, onPress }) {
  const { t, i18n } = useTranslation();
  const isPending = useIsPending(stage.id);
  const { startDate, endDate, state, behindSchedule } = stage;
  const length = lengthOf(stage);
  const facts = [
    formatDateRange(startDate, endDate, i18n.language, { year: yearOf(endDate) !== yearOf(today) }),
    t('schedule.days', { count: length }),
    length !== stage.durationDays && t('schedule.plannedDays', { days: stage.durationDays }),
    stage.provisional && t('projects.provisional'),
  ];
  const Box = onPress ? Tappable : View;

  return (
    <Box testID="stage" onPress={onPress} style={styles.row}>
      <View style={styles.top}>
        <Text variant="strong" style={styles.name}>
          {stage.name}
        </Text>
        <Badge tone={LOOKS[state].tone}>{t(`schedule.state.${state}`)}</Badge>
        {onPress && <Icon name="ellipsis-vertical" size={18} style={styles.more} />}
      </View>
      <View style={styles.facts}>
        <Text variant="small" tone="muted" style={styles.words}>
          {facts.filter(Boolean).join(' · ')}
        </Text>
        {behindSchedule && (
          <Badge tone="danger" icon="alert-circle-outline">
            {t('schedule.behind')}
          </Badge>
        )}
        {isPending && <PendingMark />}
      </View>
      <StageBar
        stage={stage}
        scale={scale}
        color={behindSchedule ? colors.danger : LOOKS[state].bar}
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingVertical: space.md, borderTopWidth: 1, borderColor: colors.line },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  name: { flex: 1, marginTop: 2 },
  more: { marginTop: 3 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  words: { flexShrink: 1 },
});
