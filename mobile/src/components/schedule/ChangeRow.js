import { moscowDate, yearOf } from '@turnkey/domain/dates';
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

export function ChangeRow({ change, today }) {
  const translation = useTranslation();
  const isPending = useIsPending(change.id);
  const { reason, authorName, at, previousHandoverWeek, handoverWeek } = change;
  const year = yearOf(moscowDate(at)) !== yearOf(today);
  const when = formatMoment(at, translation.i18n.language, { year });
  const weeks = [previousHandoverWeek, handoverWeek].filter(Boolean);

  return (
    <Panel testID="change" style={styles.panel}>
      <Text variant="strong">{changeTitle(change, today, translation)}</Text>
      {reason ? <Text>{reason}</Text> : null}
      {previousHandoverWeek !== handoverWeek && (
        <InfoRow icon="flag-outline">
          {weeks.map((week) => weekWords(week, today, translation)).join(' → ')}
        </InfoRow>
      )}
      <InfoRow icon="person-outline">{`${authorLabel(authorName)} · ${when}`}</InfoRow>
      {isPending && <PendingMark />}
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: space.xs } });
