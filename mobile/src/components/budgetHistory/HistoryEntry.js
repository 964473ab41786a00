import { yearOf } from '@turnkey/domain/dates';
import { compareMoney } from '@turnkey/domain/money';
import { useTranslation } from 'react-i18next';
import { useProject } from '@/context/ProjectContext';
import { useUndoImport } from '@/hooks/useBudgetHistory';
import { useToday } from '@/hooks/useNow';
import { Badge } from '@/kit/Badge';
import { Button } from '@/kit/Button';
import { confirm } from '@/kit/Confirm';
import { InfoRow } from '@/kit/InfoRow';
import { Panel } from '@/kit/Panel';
import { showFailure } from '@/kit/showFailure';
import { Text } from '@/kit/Text';
import { showToast } from '@/kit/Toast';
import { authorLabel } from '@/utils/authorName';
import { formatMoment } from '@/utils/dates';
import { SumRow } from '../budget/SumRow';
import { changeWords } from './changeWords';
import { Restore } from './Restore';

function UndoImport({ projectId, entry: { id, kind } }) {
  const { t, i18n } = useTranslation();
  const undo = useUndoImport(projectId, id);
  const words = (name) => t(`budgetHistory.undo.${kind}.${name}`);

  function report(entry) {
    const { keptCount } = entry;
    const kept = keptCount > 0 ? `. ${t('budgetHistory.kept', { count: keptCount })}` : '';
    showToast({ text: changeWords(entry, t, i18n.language).title + kept });
  }

  async function ask() {
    const agreed = await confirm({
      title: `${words('action')}?`,
      text: words('text'),
      confirmLabel: words('confirm'),
      cancelLabel: t('budgetHistory.undoCancel'),
      danger: true,
    });
    if (agreed) await undo.mutateAsync().then(report, showFailure);
  }

  return (
    <Button
      compact
      variant="secondary"
      icon="arrow-undo-outline"
      title={words('action')}
      busy={undo.isPending}
      onPress={ask}
    />
  );
}

export function HistoryEntry({ entry }) {
  const { t, i18n } = useTranslation();
  const { project, can } = useProject();
  const year = yearOf(entry.at) !== yearOf(useToday());
  const when = formatMoment(entry.at, i18n.language, { year });
  const { title, subject, details } = changeWords(entry, t, i18n.language);
  const direction = compareMoney(entry.effect, 0);

  return (
    <Panel testID="budget-change">
      <Text variant="label" tone="muted">
        {title}
      </Text>
      <SumRow
        sign
        variant="strong"
        label={subject}
        amount={direction !== 0 && entry.effect}
        tone={direction < 0 ? 'success' : 'text'}
      />
      {details.length > 0 && (
        <Text variant="small" tone="muted">
          {details.join('\n')}
        </Text>
      )}
      <InfoRow icon="time-outline">{`${authorLabel(entry.authorName)} · ${when}`}</InfoRow>
      {entry.undone && <Badge>{t('budgetHistory.undone')}</Badge>}
      {entry.undone === false && can('editBudget') && (
        <UndoImport projectId={project.id} entry={entry} />
      )}
      {entry.restorable && can('editBudget') && <Restore projectId={project.id} entry={entry} />}
    </Panel>
  );
}
