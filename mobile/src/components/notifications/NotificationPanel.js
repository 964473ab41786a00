import { may } from '@turnkey/domain/rights';
import { Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProjects } from '@/hooks/useProjects';
import { Button } from '@/kit/Button';
import { Icon } from '@/kit/Icon';
import { Panel } from '@/kit/Panel';
import { Tappable } from '@/kit/Tappable';
import { Text } from '@/kit/Text';
import { colors, radius, space, tones } from '@/theme';
import { authorLabel } from '@/utils/authorName';
import { formatMoment } from '@/utils/dates';
import { WhileUnrecorded } from '../budget/lazyParts';
import { ReplacedEdit } from '../sync/ReplacedEdit';
import { describeNotification, openNotification } from './kinds';

function RecordPayment({ row }) {
  const { t } = useTranslation();
  const project = useProjects().data?.projects.find(({ id }) => id === row.projectId);
  if (!project || !may(project, 'editBudget')) return null;
  return (
    <Suspense>
      <WhileUnrecorded projectId={row.projectId} cardId={row.targetId}>
        <Button
          compact
          variant="secondary"
          title={t('invoices.record')}
          onPress={() => openNotification(row, '?record=1')}
          style={styles.action}
        />
      </WhileUnrecorded>
    </Suspense>
  );
}

export function NotificationPanel({ row }) {
  const translation = useTranslation();
  const { icon, title, lines } = describeNotification(row, translation);
  const { ground, text: color } = tones[row.readAt ? 'neutral' : 'accent'];
  const when = formatMoment(row.at, translation.i18n.language);
  if (row.kind === 'edit_replaced') return <ReplacedEdit row={row} when={when} />;

  return (
    <Panel style={styles.panel}>
      <Tappable testID="notification" onPress={() => openNotification(row)} style={styles.row}>
        <View style={[styles.circle, { backgroundColor: ground }]}>
          <Icon name={icon} color={color} />
        </View>
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={3}>
            {title}
          </Text>
          {lines.map((line, index) => (
            <Text key={index} numberOfLines={3}>
              {line}
            </Text>
          ))}
          <Text variant="caption" tone="faint" numberOfLines={1}>
            {row.projectName}
          </Text>
          <Text variant="caption" tone="faint">
            {authorLabel(row.authorName)} · {when}
          </Text>
        </View>
        {!row.readAt && (
          <View
            role="img"
            accessible
            aria-label={translation.t('notifications.unread')}
            style={styles.dot}
          />
        )}
      </Tappable>
      {row.details.decision === 'paid' && <RecordPayment row={row} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, padding: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
  },
  action: { margin: space.lg, marginTop: 0 },
  circle: { padding: space.sm, borderRadius: radius.round },
  words: { flex: 1, gap: 2 },
  dot: {
    width: space.md,
    height: space.md,
    marginTop: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.link,
  },
});
