import { useTranslation } from 'react-i18next';
import { useRestore } from '@/hooks/useBudgetHistory';
import { Button } from '@/kit/Button';
import { confirm } from '@/kit/Confirm';
import { showFailure } from '@/kit/showFailure';
import { showToast } from '@/kit/Toast';

/** Brings back the line or the section that a history entry deleted. */
export function Restore({ projectId, entry }) {
  const { t } = useTranslation();
  const restore = useRestore(projectId, entry);
  const title = t('budgetHistory.restore');
  const report = () =>
    showToast({
      text: t('budgetHistory.restored', { name: entry.item?.name ?? entry.sectionName }),
    });

  async function press() {
    const question = {
      title: t('budgetHistory.withSection', { name: entry.sectionName }),
      text: t('budgetHistory.withSectionText'),
      confirmLabel: title,
    };
    if (entry.restorable === 'with_section' && !(await confirm(question))) return;
    await restore.mutateAsync().then(report, showFailure);
  }

  return (
    <Button
      compact
      variant="secondary"
      icon="arrow-undo-outline"
      title={title}
      busy={restore.isPending}
      onPress={press}
    />
  );
}
