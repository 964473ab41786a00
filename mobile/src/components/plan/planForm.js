import { slipOf } from '@turnkey/domain/schedule/describe';
import {
  countChanges,
  openPlanOf,
  planChanges,
  stillPossible,
} from '@turnkey/domain/schedule/planChanges';
import { whyNotRearrange } from '@turnkey/domain/schedule/stageRules';
import { name, refusedAs } from '@turnkey/domain/schemas/fields';
import { durationDays } from '@turnkey/domain/schemas/schedule';
import * as z from 'zod';
import { newId } from '@/utils/newId';
import { outcomeOf } from '../schedule/outcome';

export const planFormSchema = z.object({
  rows: z.array(
    z.looseObject({ name, durationDays }).refine((row) => row.durationDays + row.slipDays > 0, {
      ...refusedAs('stage_too_short'),
      path: ['durationDays'],
    }),
  ),
});

export const rowOf = (stage) => ({
  id: stage.id,
  name: stage.name,
  durationDays: String(stage.durationDays),
  slipDays: slipOf(stage),
  isFixed: Boolean(whyNotRearrange(stage)),
});

/** A row for a stage that is yet to be made: blank, or named and sized like `model`. */
export const newRow = (model) => ({
  id: newId(),
  name: model?.name ?? '',
  durationDays: String(model?.durationDays ?? ''),
  slipDays: 0,
  isNew: true,
});

export const isUnused = (row) => row.isNew && !row.name.trim() && !row.durationDays.trim();

/**
 * The `changes` that the rows stand for, as far as their days can be read yet, and their `outcome`.
 * `isOutdated` says that others have since made some of them impossible.
 */
export function readRows(schedule, opened, typed) {
  const rows = typed
    .map((row) => ({
      ...row,
      durationDays:
        durationDays.safeParse(row.durationDays).data ??
        opened.stages.find(({ id }) => id === row.id)?.durationDays,
    }))
    .filter((row) => row.durationDays);
  const wanted = planChanges(opened.stages, rows);
  const changes = stillPossible(wanted, openPlanOf(schedule).stages);
  return {
    changes,
    outcome: outcomeOf(schedule, 'editPlan', { phase: opened.phase, ...changes }),
    isOutdated: countChanges(changes) < countChanges(wanted),
  };
}
