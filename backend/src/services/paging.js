import { notFound } from '@turnkey/domain/errors';
import { NEWEST_FIRST } from '../models/define.js';

const PAGE_SIZE = 50;

/** The newest records that match `filter`, older than the one whose id is `before`. */
export async function pageOf(Model, filter, before) {
  const conditions = [filter];
  if (before) {
    const last = await Model.findOne({ $and: [filter, { _id: before }] }).lean();
    if (!last) throw notFound();
    const { at, order } = last;
    conditions.push({ at: { $lte: at }, $or: [{ at: { $lt: at } }, { order: { $lt: order } }] });
  }
  const found = await Model.find({ $and: conditions })
    .sort(NEWEST_FIRST)
    .limit(PAGE_SIZE + 1)
    .lean();
  return { records: found.slice(0, PAGE_SIZE), hasMore: found.length > PAGE_SIZE };
}
