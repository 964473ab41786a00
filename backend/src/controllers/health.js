import mongoose from 'mongoose';
import { withDeadline } from '../database/deadline.js';

const PING_MS = 2000;

export async function check() {
  await withDeadline(() => mongoose.connection.db.command({ ping: 1 }), PING_MS);
  return { status: 'ok' };
}
