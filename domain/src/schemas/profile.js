import * as z from 'zod';
import { name } from './fields.js';

export const profileSchema = z.strictObject({ name, studioName: name }).partial();
