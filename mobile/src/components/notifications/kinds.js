import { refreshParts } from '@/config/queryClient';
import { markRead } from '@/hooks/useNotifications';
import { openLink } from '@/utils/openLink';
import { weekWords } from '../projects/handoverWords';
import { sectionLink } from '../projects/projectLinks';
import { changeTitle } from '../schedule/scheduleWords';

const aboutSchedule = (icon) => ({
  icon,
  part: 'schedule',
  screen: ({ targetId, details: { changeId = targetId } }) =>
    changeId ? `schedule?change=${changeId}` : 'schedule',
  words({ details }, translation) {
    const { change, reason, handoverWeek } = details;
    // A paused project has no week that a client could rely on.
    const week = change !== 'pause' && handoverWeek && weekWords(handoverWeek, translation);
    return [
      changeTitle({ ...details, kind: change }, translation),
      reason,
      week && translation.t('notifications.handover', { week }),
    ];
  },
});

function cardHeadline({ kind, count, details: { outcome, decision, isChanged } }, t) {
  if (count > 1) return t(`notifications.run.${kind}`, { total: count });
  if (outcome) return t(`notifications.outcome.${outcome}`);
  return t(isChanged ? `notifications.changed.${kind}` : `notifications.kind.${decision ?? kind}`);
}

const aboutCard = (icon) => ({
  icon,
  part: 'board',
  screen: ({ targetId }) => `cards/${targetId}`,
  words: (row, { t }) => [
    cardHeadline(row, t),
    row.details.title,
    row.details.answer && t('card.quoted', { title: row.details.answer }),
  ],
});

/** A run of these is about several cards, and so opens the board. */
const aboutCards = (icon) => ({
  icon,
  part: 'board',
  screen: ({ count, targetId }) => (count > 1 ? 'board' : `cards/${targetId}`),
  words(row, { t }) {
    const { title } = row.details;
    const others = row.count - 1;
    return [cardHeadline(row, t), others ? t('notifications.andOthers', { title, others }) : title];
  },
});

/**
 * For each kind of row: its icon, the `part` of the project that it is about, the `screen` that it
 * opens, and its `words`: a title and any further lines. With no `screen`, all that there is to
 * see and do is in the feed.
 */
const KINDS = {
  stage_shift: aboutSchedule('calendar-outline'),
  stage_pause: aboutSchedule('pause-circle-outline'),
  decision_needed: aboutCard('help-circle-outline'),
  payment_needed: aboutCard('receipt-outline'),
  decision_made: aboutCard('return-down-back-outline'),
  comment: aboutCard('chatbox-ellipses-outline'),
  card_assigned: aboutCards('person-outline'),
  card_shared: aboutCards('eye-outline'),
  card_done: aboutCards('checkmark-done-outline'),
  new_document: {
    icon: 'document-text-outline',
    part: 'documents',
    screen: () => 'documents',
    words: ({ details }, { t }) => [t('notifications.kind.new_document'), details.fileName],
  },
  budget_changed: {
    icon: 'calculator-outline',
    part: 'budget',
    screen: () => 'budget?show=changes',
    words: (_row, { t }) => [t('notifications.kind.budget_changed')],
  },
  edit_replaced: {
    icon: 'swap-horizontal-outline',
    part: 'notifications',
    words: ({ details }, { t }) => [t('sync.replaced'), details.label],
  },
  message: {
    icon: 'chatbubble-outline',
    part: 'chat',
    screen: () => 'chat',
    words: (_row, { t }) => [t('notifications.kind.message')],
  },
};

export function describeNotification(row, translation) {
  const { icon, words } = KINDS[row.kind];
  const [title, ...lines] = words(row, translation);
  return { icon, title, lines: lines.filter(Boolean) };
}

export const notificationLink = (row) =>
  KINDS[row.kind].screen
    ? sectionLink({ id: row.projectId, role: row.role }, KINDS[row.kind].screen(row))
    : '/notifications';

export function openNotification(row, query = '') {
  // The row may be newer than what was last loaded of its target.
  refreshParts(row.projectId, [KINDS[row.kind].part]);
  // Without a connection the target still opens, and the row stays unread.
  if (!row.readAt) markRead(row).catch(() => {});
  openLink(notificationLink(row) + query);
}
