import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/kit/Icon';
import { Tappable } from '@/kit/Tappable';
import { Text } from '@/kit/Text';
import { radius, space, tones } from '@/theme';
import { sectionLink } from './projectLinks';

export const TODAY_ROW_HEIGHT = 52;

const KINDS = {
  stage_behind: { icon: 'flag', tone: 'danger', words: 'schedule.behindBy' },
  overdue: { icon: 'alert-circle', tone: 'danger', words: 'card.highlight.overdue' },
  due_today: { icon: 'today', tone: 'info', words: 'projects.dueToday' },
  client_wait: { icon: 'hourglass', tone: 'warning', words: 'card.highlight.client_wait' },
};

export function TodayRow({ item, projects, style }) {
  const { t } = useTranslation();
  const { icon, tone, words } = KINDS[item.kind];
  const project = projects.find(({ id }) => id === item.projectId);
  const screen = item.kind === 'stage_behind' ? 'schedule' : `cards/${item.targetId}`;

  return (
    <Tappable
      testID="today-item"
      onPress={() => router.push(sectionLink(project, screen))}
      style={[styles.row, style]}
    >
      <View style={[styles.icon, { backgroundColor: tones[tone].ground }]}>
        <Icon name={icon} size={16} tone={tone} />
      </View>
      <View style={styles.fill}>
        <Text variant="strong" numberOfLines={1}>
          {item.title}
        </Text>
        <View style={styles.facts}>
          <Text variant="small" tone={tone}>
            {t(words, { count: item.days })}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1} style={styles.fill}>
            {project.name}
          </Text>
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TODAY_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  icon: { padding: 6, borderRadius: radius.round },
  fill: { flex: 1 },
  facts: { flexDirection: 'row', gap: space.sm },
});
