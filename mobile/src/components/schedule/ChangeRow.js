import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsPending } from '@/hooks/useResource';
import { InfoRow } from '@/kit/InfoRow';
import { Panel } from '@/kit/Panel';
import { PendingMark } from '@/kit/PendingMark';
import { Text } from '@/kit/Text';
import { space } from '@/theme';
import { authorLabel } from '@/utils/authorName';
import { formatMoment } from '@/utils/dates';
import { weekWords } from '../projects/handoverWords';
import { changeTitle } from './scheduleWords';

function stageLine({ name, from, to }, t) {
  if (from === null)
    return `${t('schedule.change.added', { name })}, ${t('schedule.shortDays', { days: to })}`;
  if (to === null) return t('schedule.change.deleted', { name });
  return `${name}: ${t('schedule.shortDays', { days: `${from} → ${to}` })}`;
}

export function ChangeRow({ change }) {
  const translation = useTranslation();
  const isPending = useIsPending(change.id);
  const { reason, authorName, at, previousHandoverWeek, handoverWeek } = change;
  const when = formatMoment(at, translation.i18n.language);
  const weeks = [previousHandoverWeek, handoverWeek].filter(Boolean);

  return (
    <Panel testID="change" style={styles.panel}>
      <Text variant="strong">{changeTitle(change, translation)}</Text>
      {reason ? <Text>{reason}</Text> : null}
      {change.edit?.stages?.length > 0 && (
        <InfoRow icon="list-outline">
          {change.edit.stages.map((stage) => stageLine(stage, translation.t)).join('\n')}
        </InfoRow>
      )}
      {handoverWeek && previousHandoverWeek !== handoverWeek && (
        <InfoRow icon="flag-outline">
          {weeks.map((week) => weekWords(week, translation)).join(' → ')}
        </InfoRow>
      )}
      <InfoRow icon="person-outline">{`${authorLabel(authorName)} · ${when}`}</InfoRow>
      {isPending && <PendingMark />}
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: space.xs } });
