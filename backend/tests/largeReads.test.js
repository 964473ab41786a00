import assert from 'node:assert/strict';
import test from 'node:test';
import mongoose from 'mongoose';
import { nextTurn } from '../src/database/largeReads.js';
import '../src/models/define.js';
import { noteWritesIn } from '../src/models/watched.js';

test("a long write's turn does not wait for the readers that asked before it", async () => {
  const order = [];
  const take = (name) => nextTurn().then(() => order.push(name));
  const reads = Array.from({ length: 20 }, () => take('read'));
  const write = mongoose.transactionAsyncLocalStorage.run({}, () => {
    noteWritesIn({});
    return take('write');
  });
  await Promise.all([...reads, write]);
  assert.ok(order.indexOf('write') <= 1, order.join());
});
