import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { date, id, name, optionalText } from './fields.js';
import { optionalReason } from './schedule.js';

const address = optionalText(LIMITS.addressLength);

export const newProjectSchema = z.strictObject({
  id: id.optional(),
  name,
  address: address.default(''),
  designStartDate: date,
});

export const projectEditSchema = z
  .strictObject({
    name,
    address,
    designStartDate: date,
    renovationStartDate: date,
    reason: optionalReason,
  })
  .partial();
