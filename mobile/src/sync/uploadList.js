import { createStore } from '@/utils/createStore';

/**
 * The queue of uploads.js, in order, apart from the code that works on it, which is loaded later.
 * `state` is `waiting`, `sending` (with `progress`) or `failed` (with `problem`).
 */
export const uploads = createStore([]);
