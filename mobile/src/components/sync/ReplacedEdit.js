import { useTranslation } from 'react-i18next';
import { markRead } from '@/hooks/useNotifications';
import { showToast } from '@/kit/Toast';
import { outbox } from '@/sync';
import { replacedEditOf } from '@/sync/queue/problems';
import { authorLabel } from '@/utils/authorName';
import { EditPanel, OpenButton, RedoButton } from './EditPanel';

/** The feed's row about values of the reader's that someone replaced without having seen them. */
export function ReplacedEdit({ row, when }) {
  const { t } = useTranslation();
  const edit = replacedEditOf(row);
  // Without a connection the row stays unread.
  const read = () => row.readAt || markRead(row).catch(() => {});

  async function putBack(mine, confirm) {
    if (!(await outbox.redo(mine, confirm))) return;
    showToast({ text: t('sync.putBack') });
    read();
  }

  return (
    <EditPanel
      testID="notification"
      edit={edit}
      context={[t(`sync.action.${edit.kind}`), row.projectName, when]}
      cause={t('sync.replacedBy', { name: authorLabel(row.authorName) })}
      tone={row.readAt ? 'muted' : 'danger'}
    >
      <RedoButton title={t('sync.useMine')} edit={edit} redo={putBack} />
      <OpenButton edit={edit} project={{ id: row.projectId, role: row.role }} onOpen={read} />
    </EditPanel>
  );
}
