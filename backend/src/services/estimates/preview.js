// The whole reply to a preview. It is made in a worker, down to its bytes.
import { problemParams } from '@turnkey/domain/estimate/outcome/problems';
import { groupBy } from '@turnkey/domain/import/lists';
import {
  compareVersions,
  effectOfVersion,
  likeliestEarlier,
  linesOf,
  markOverlap,
} from '@turnkey/domain/import/overlap';
import texts from '@turnkey/domain/messages/estimate';
import { formatMoney, sumMoney } from '@turnkey/domain/money';
import { translate } from '../../config/translate.js';
import { previewEstimate } from './file.js';

/** One note for all the lines that the budget already has, at the first of them. */
function duplicatesNote(duplicates, language) {
  const [{ row, name: text }] = duplicates;
  const total = formatMoney(sumMoney(duplicates.map((line) => line.total)), language);
  const params = { lines: duplicates.length, total };
  return { row, kind: 'note', leftOut: false, code: 'estimate_already_in_budget', params, text };
}

/** What the estimate would change as a new version of the import asked for, or of a likely one. */
function updateOf(sections, { budget, imports, updates }) {
  const linesByImport = groupBy(linesOf(budget.sections), ({ importId }) => importId);
  const earlier = imports.map((each) => ({ ...each, lines: linesByImport.get(each.id) ?? [] }));
  const chosen = updates
    ? earlier.find(({ id }) => id === updates)
    : likeliestEarlier(earlier, sections);
  if (!chosen) return null;
  const changes = compareVersions(chosen.lines, sections);
  return { ...chosen, ...changes, effect: effectOfVersion(changes) };
}

export async function previewJson({ bytes, sheet, mapping, language, ...existing }) {
  const names = texts[language].estimate_names;
  const estimate = await previewEstimate(bytes, { sheet, mapping, names });
  const sections = markOverlap(estimate.sections, existing.budget);
  const duplicates = sections.flatMap(({ items }) => items.filter((item) => item.duplicate));
  const notes =
    duplicates.length > 0 && !existing.updates ? [duplicatesNote(duplicates, language)] : [];
  const reply = {
    ...estimate,
    sections,
    duplicateCount: duplicates.length,
    update: updateOf(estimate.sections, existing),
    problems: [...notes, ...estimate.problems].map((problem) => ({
      ...problem,
      message: translate(language, problem.code, problemParams(problem, language)),
    })),
  };
  return new TextEncoder().encode(JSON.stringify(reply));
}
