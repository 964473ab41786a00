import { ZERO } from '@turnkey/domain/budget/figures';
import { formatMoney } from '@turnkey/domain/money';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { sectionLink } from '@/components/projects/projectLinks';
import { useProject } from '@/context/ProjectContext';
import { exportBudget } from '@/hooks/useBudgetFiles';
import { MenuSheet } from '@/kit/MenuSheet';
import { showFailure } from '@/kit/showFailure';

const entry = (icon, label, onPress) => ({ icon: `${icon}-outline`, label, onPress });

const deleteEntry = (t, remove) => ({
  ...entry('trash', t('common.delete'), () => remove().catch(showFailure)),
  danger: true,
});

function reorderEntries(t, list, record, move) {
  const index = list.indexOf(record);
  const after = (other) => () => move(record, { afterId: other?.id ?? null }).catch(showFailure);
  return [
    index > 0 && entry('arrow-up', t('budget.moveUp'), after(list[index - 2])),
    index < list.length - 1 && entry('arrow-down', t('budget.moveDown'), after(list[index + 1])),
  ];
}

const sectionEntries = (sections, choose) =>
  sections.map((section) => entry('folder', section.name, () => choose(section)));

export function BudgetMenu({ budget, actions, collapsedIds, setCollapsedIds, openSheet, onClose }) {
  const { t } = useTranslation();
  const { project, can } = useProject();
  const go = (screen) => () => router.push(sectionLink(project, screen));
  const collapse = (sections) => () => setCollapsedIds(new Set(sections.map(({ id }) => id)));
  const entries = [
    can('editBudget') && entry('add', t('budget.addSection'), () => openSheet({ kind: 'section' })),
    budget.sections.every(({ id }) => collapsedIds.has(id))
      ? entry('chevron-expand', t('budget.expandAll'), collapse([]))
      : entry('chevron-collapse', t('budget.collapseAll'), collapse(budget.sections)),
    can('manageProject') &&
      entry('checkmark-done', t(budget.agreed ? 'agreed.again' : 'agreed.mark'), () =>
        actions.agree(budget).catch(showFailure),
      ),
    can('viewBudgetRecords') && entry('time', t('budget.history'), go('budget-history')),
    can('editBudget') && entry('download', t('budget.import'), go('budget-import')),
    entry('share', t('budget.export'), () => exportBudget(project)),
  ];
  return <MenuSheet title={t('projects.section.budget')} actions={entries} onClose={onClose} />;
}

export function SectionMenu({ budget, section, actions, openSheet, onClose }) {
  const { t } = useTranslation();
  const entries = [
    entry('add', t('budget.addItem'), () => openSheet({ kind: 'item', section })),
    entry('create', t('budget.rename'), () => openSheet({ kind: 'section', section })),
    ...reorderEntries(t, budget.sections, section, actions.moveSection),
    deleteEntry(t, () => actions.deleteSection(section)),
  ];
  return <MenuSheet title={section.name} actions={entries} onClose={onClose} />;
}

export function ItemMenu({ budget, item, section, actions, openSheet, onClose }) {
  const { t, i18n } = useTranslation();
  const canEdit = useProject().can('editBudget') && Boolean(section);
  const open = (kind) => () => openSheet({ kind, item });
  const entries = [entry('wallet', t('budget.expenses'), open('expenses'))];
  const writes = () => [
    item.leftToPay !== ZERO &&
      entry(
        'checkmark-circle',
        t('budget.payRest', { sum: formatMoney(item.leftToPay, i18n.language) }),
        () => actions.pay(item, item.leftToPay).catch(showFailure),
      ),
    entry('create', t('common.edit'), open('item')),
    entry('copy', t('budget.duplicate'), () =>
      actions.duplicateItem(item, section).catch(showFailure),
    ),
    ...reorderEntries(t, section.items, item, actions.moveItem),
    budget.sections.length > 1 && entry('folder', t('budget.moveTo'), open('moveTo')),
    deleteEntry(t, () => actions.deleteItem(item)),
  ];
  const all = canEdit ? [...entries, ...writes()] : entries;
  return <MenuSheet title={item.name} actions={all} onClose={onClose} />;
}

export function AddToMenu({ budget, openSheet, onClose }) {
  const { t } = useTranslation();
  const entries = sectionEntries(budget.sections, (section) =>
    openSheet({ kind: 'item', section }),
  );
  return <MenuSheet title={t('budget.whichSection')} actions={entries} onClose={onClose} />;
}

export function MoveToMenu({ budget, item, section, actions, onClose }) {
  const { t } = useTranslation();
  const entries = sectionEntries(
    budget.sections.filter((other) => other !== section),
    ({ id }) => actions.moveItem(item, { sectionId: id }).catch(showFailure),
  );
  return <MenuSheet title={t('budget.whichSection')} actions={entries} onClose={onClose} />;
}
