import { Refusal } from '@turnkey/domain/errors';
import { LIMITS } from '@turnkey/domain/limits';

// Room for a heading, a note or a blank row beside every line of the largest budget.
export const MAX_ROWS = 3 * LIMITS.budgetItems;
export const MAX_COLUMNS = 256;
export const MAX_CELLS = 20 * MAX_ROWS;

export const tooWide = () => new Refusal('estimate_too_wide', { params: { limit: MAX_COLUMNS } });

export const tooManyRows = () =>
  new Refusal('estimate_too_many_rows', { params: { limit: MAX_ROWS, lines: LIMITS.budgetItems } });
