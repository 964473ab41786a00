import * as z from 'zod';
import { Refusal } from '../errors.js';
import { LIMITS } from '../limits.js';
import { afterId, date, id, name, readField, refusedAs, wholeNumber } from './fields.js';

function readReason(value) {
  const text = typeof value === 'string' ? value.trim() : '';
  if (!text) throw new Refusal('reason_required');
  const params = { min: LIMITS.reasonMinLength, max: LIMITS.reasonLength };
  if (text.length < params.min || text.length > params.max) {
    throw new Refusal('reason_length', { params });
  }
  return text;
}

const isBlank = (value) => value == null || (typeof value === 'string' && !value.trim());

export const reason = readField(readReason);
export const optionalReason = readField((value) =>
  isBlank(value) ? undefined : readReason(value),
).optional();

export const durationDays = wholeNumber(1, LIMITS.stageDays);
const shiftDays = wholeNumber(-LIMITS.shiftEarlierDays, LIMITS.shiftLaterDays).refine(
  (days) => days !== 0,
  refusedAs('zero_shift'),
);

const newStage = z.strictObject({ id: id.optional(), name, durationDays });

export const newStageSchema = newStage.extend({ reason: optionalReason });

export const newStagesSchema = z.strictObject({
  stages: z.array(newStage).min(1).max(LIMITS.stages),
  reason: optionalReason,
});

const listOf = (entry) => z.array(entry).max(LIMITS.stages).default([]);

export const planEditSchema = z.strictObject({
  id: id.optional(),
  phase: z.enum(['design', 'renovation']),
  removed: listOf(id),
  changed: listOf(
    z.strictObject({ id, name: name.optional(), durationDays: durationDays.optional() }),
  ),
  added: listOf(newStage),
  moved: listOf(z.strictObject({ id, afterId })),
  // Room for the kept and the added, so that too many stages are refused as such.
  order: z
    .array(id)
    .max(2 * LIMITS.stages)
    .default([]),
  reason: optionalReason,
});

export const stageEditSchema = z
  .strictObject({ name, durationDays, reason: optionalReason })
  .partial();

export const stageMoveSchema = z.strictObject({ afterId });
export const stageDeletionSchema = z.strictObject({ reason: optionalReason });

const changeOf = (kind, fields) =>
  z.strictObject({
    id: id.optional(),
    kind: z.literal(kind),
    days: z.null().optional(),
    ...fields,
  });

export const stageChangeSchema = z.discriminatedUnion('kind', [
  changeOf('shift', { days: shiftDays, reason }),
  changeOf('pause', { reason }),
  changeOf('resume', { reason: optionalReason }),
]);

export const completionSchema = z.strictObject({ id, date, reason: optionalReason }).partial();

export const renovationSchema = z.strictObject({ id: id.optional(), startDate: date });
