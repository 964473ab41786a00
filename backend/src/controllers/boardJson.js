import { nextHighlightChange } from '@turnkey/domain/board/highlight';
import { seesCard } from '@turnkey/domain/rights';
import { LRUCache } from 'lru-cache';
import mongoose from 'mongoose';
import { loadRawCards } from '../services/board.js';
import { viewKeyOf } from './cachedReply.js';
import { presentCard } from './presentCard.js';

// Bytes are held in strings, which unlike buffers can be keys, join fast and pin no shared pool.
const BYTES = 'latin1';

// For each view of a board, its cards as they were last sent, by their stored bytes.
const views = new LRUCache({ maxSize: 64 * 1024 * 1024 });

function encodeCard(call, bson) {
  const stored = mongoose.mongo.BSON.deserialize(bson);
  if (!seesCard(call.viewer, stored)) return { json: '', validUntil: Infinity };
  const card = presentCard(call, stored);
  return {
    json: Buffer.from(JSON.stringify(card)).toString(BYTES),
    validUntil: nextHighlightChange([card], call.now),
  };
}

/**
 * The board's reply. Turning BSON into JSON is nearly all of its cost, so a card whose stored bytes
 * are the same as last time keeps its JSON. The rest of what that depends on is the viewer, the
 * members' names, which raise the project's revision, and the time.
 */
export async function boardJson(call, revision) {
  const rawCards = await loadRawCards(call.project);
  const key = viewKeyOf(call, 'project');
  const before = views.get(key);
  const view = new Map();
  const shown = [];
  let validUntil = Infinity;
  let size = key.length;

  for (const bson of rawCards) {
    const bytes = bson.toString(BYTES);
    const kept = before?.get(bytes);
    const card = kept?.validUntil > call.now ? kept : { bytes, ...encodeCard(call, bson) };
    view.set(card.bytes, card);
    size += bytes.length + card.json.length;
    validUntil = Math.min(validUntil, card.validUntil);
    if (card.json) shown.push(card.json);
  }
  views.set(key, view, { size });
  return {
    json: Buffer.from(`{"cards":[${shown.join()}],"revision":${revision}}`, BYTES),
    validUntil,
  };
}
