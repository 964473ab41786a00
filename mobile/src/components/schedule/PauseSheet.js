import { stageChangeSchema } from '@turnkey/domain/schemas/schedule';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { Text } from '@/kit/Text';
import { ReasonField, ScheduleForm } from './ScheduleForm';

export function PauseSheet({ stage, actions, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(stageChangeSchema, { kind: 'pause', reason: '' });
  return (
    <ScheduleForm
      form={form}
      title={t('schedule.change.pause', { name: stage.name })}
      saveTitle={t('schedule.pause')}
      onSave={(pause) => actions.submit('changeStage', stage, pause)}
      onClose={onClose}
    >
      <Text tone="muted">{t('schedule.pauseText')}</Text>
      <ReasonField control={form.control} autoFocus />
    </ScheduleForm>
  );
}
