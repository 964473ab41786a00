import { MINUTE_MS } from '@turnkey/domain/dates';
import { atom } from 'nanostores';
import { setPresent } from '@/utils/dates';
import { createServerClock } from './serverClock';

export const clock = createServerClock();
clock.subscribe(tick);

/** The server's time, moving once a minute, for what changes on screen as time passes. */
export const minute = atom(clock.now());
minute.subscribe(setPresent);

export function tick() {
  const now = clock.now();
  if (Math.floor(now / MINUTE_MS) !== Math.floor(minute.get() / MINUTE_MS)) minute.set(now);
}
