// Which sheet of a workbook is its estimate. Each was tried, and has a `preview` or a `refusal`.
import { rowSays } from '@turnkey/domain/estimate/rows/rowWords';
import { bestOf } from '@turnkey/domain/import/lists';

const NO_ESTIMATE = ['estimate_no_lines', 'estimate_not_found', 'estimate_empty'];

const hasQuantities = ({ columns }) => columns.some(({ role, header }) => role === 'qty' && header);

/** In order of weight. A summary has no quantities, and a price list no totals. */
const meritsOf = ({ hidden, preview, lineCount }) => [
  Number(preview.total) > 0,
  !hidden,
  hasQuantities(preview),
  preview.statedTotal !== null || preview.otherRows.some(({ kind }) => kind === 'total'),
  lineCount,
  Number(preview.total),
];
const byMerit = (a, b) =>
  meritsOf(b)
    .map((merit, at) => merit - meritsOf(a)[at])
    .find(Boolean) ?? 0;

/**
 * Whether a sheet adds the `detail` to other sheets, or gives its discount or tax. One that takes
 * anything else off it is the contractor's own account.
 */
function sumsUp({ hidden, preview }, detail, sheets) {
  if (hidden || !preview.reconciles || hasQuantities(preview)) return false;
  const isTotalOf = (sheet, amount) => Math.abs(amount - sheet.preview.total) < 1;
  const rows = preview.draft.rows.filter(({ use }) => use === 'line' || use === 'discount');
  const isPart = ({ line }) => sheets.some((sheet) => isTotalOf(sheet, line?.total));
  const parts = rows.filter(isPart);
  const belongs = (row) =>
    isPart(row) || rowSays(row.label ?? '') || (row.use === 'line' && parts.length > 1);
  return (
    !isTotalOf(detail, preview.total) &&
    parts.some(({ line }) => isTotalOf(detail, line.total)) &&
    rows.every(belongs)
  );
}

export function chooseSheet(attempts) {
  const read = attempts.filter(({ preview }) => preview).sort(byMerit);
  const [best] = read;
  const refused = bestOf(
    attempts.filter(({ refusal }) => refusal),
    ({ refusal }) => -NO_ESTIMATE.indexOf(refusal.code),
  );
  if (!best) return refused;
  const cause = refused?.refusal.code;
  // The summary of an estimate that we refuse, or its list of materials, is not that estimate.
  const standsAlone = hasQuantities(best.preview) && cause !== 'estimate_state_norms';
  if (cause && !NO_ESTIMATE.includes(cause) && !standsAlone) return refused;
  // One trade's sheet is in more detail, but only the summary says what is owed.
  return read.find((sheet) => sumsUp(sheet, best, read)) ?? best;
}
