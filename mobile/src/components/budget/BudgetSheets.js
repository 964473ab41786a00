import { findItem, findSection } from '@turnkey/domain/budget/lookup';
import { AddToMenu, BudgetMenu, ItemMenu, MoveToMenu, SectionMenu } from './BudgetMenus';
import { ExpensesSheet } from './ExpensesSheet';
import { ItemSheet } from './ItemSheet';
import { SectionSheet } from './SectionSheet';

const SHEETS = {
  budgetMenu: BudgetMenu,
  sectionMenu: SectionMenu,
  itemMenu: ItemMenu,
  addTo: AddToMenu,
  moveTo: MoveToMenu,
  section: SectionSheet,
  item: ItemSheet,
  expenses: ExpensesSheet,
};

/**
 * The open sheet, given its line and section as the whole budget has them now. If someone has
 * deleted them, it stays open on what it was given, and a save says why it fails.
 */
export function BudgetSheets({ kind, item, section, ...props }) {
  const { budget, openSheet } = props;
  const current = item
    ? (findItem(budget, item.id) ?? { item, section })
    : { section: section && (findSection(budget, section.id) ?? section) };
  const Open = SHEETS[kind];
  return <Open {...props} {...current} onClose={() => openSheet(null)} />;
}
