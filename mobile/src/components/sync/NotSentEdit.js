import { useTranslation } from 'react-i18next';
import { Button } from '@/kit/Button';
import { showFailure } from '@/kit/showFailure';
import { outbox } from '@/sync';
import { canRetry, causeOf, unsavedOf } from '@/sync/queue/problems';
import { formatMoment } from '@/utils/dates';
import { EditPanel, OpenButton, RedoButton } from './EditPanel';

/** `project` is missing if the person is no longer in it. */
export function NotSentEdit({ edit, project }) {
  const { t, i18n } = useTranslation();
  const action = t(
    `sync.action.${edit.kind === 'changeStage' ? (edit.body.kind ?? edit.kind) : edit.kind}`,
  );

  return (
    <EditPanel
      testID="not-sent"
      edit={{ ...edit, body: unsavedOf(edit) }}
      context={[action, project?.name, formatMoment(edit.editedAt, i18n.language)]}
      cause={causeOf(edit, t)}
    >
      {edit.isStuck && (
        <Button
          compact
          title={t('sync.setAside')}
          onPress={() => outbox.setAside(edit).catch(showFailure)}
        />
      )}
      {edit.problem && canRetry(edit) && (
        <RedoButton
          title={t(edit.superseded ? 'sync.useMine' : 'sync.sendAgain')}
          edit={edit}
          redo={outbox.retry}
        />
      )}
      {project && canRetry(edit) && <OpenButton edit={edit} project={project} />}
      {edit.problem && (
        <Button
          compact
          variant="secondary"
          title={t('sync.dismiss')}
          onPress={() => outbox.dismiss(edit)}
        />
      )}
    </EditPanel>
  );
}
