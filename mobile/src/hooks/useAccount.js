import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@turnkey/domain/dates';
import { api, fetchJson } from '@/config/api';
import { sendOnce } from '@/config/sendOnce';
import { session } from '@/config/session';
import { confirm } from '@/kit/Confirm';
import { i18n } from '@/locales';
import { hasUnsentEdits, outbox } from '@/sync';
import { hasProblem } from '@/sync/queue/problems';
import { hasDrafts } from './drafts';

/**
 * Resolves to `resendAt`, the time on this device's clock from which another code may be asked for,
 * and the server's `notice` if this one may not come.
 */
export async function requestCode(phone) {
  try {
    const { notice } = (await api.post('/auth/sms/request', { phone })).data;
    return { resendAt: Date.now() + MINUTE_MS, notice };
  } catch (error) {
    // A code went to this phone a moment ago, so what the person needs is the place to enter it.
    if (error.code === 'code_too_soon') return { resendAt: Date.now() + error.retryAfterMs };
    throw error;
  }
}

export async function verifyCode(entry) {
  session.set((await api.post('/auth/sms/verify', entry)).data);
}

export async function editProfile(changes) {
  session.update({ user: (await api.patch('/me', changes)).data });
}

const agreesToLoseEdits = () =>
  confirm({
    title: i18n.t('sync.unsentTitle'),
    text: i18n.t('sync.unsentText'),
    confirmLabel: i18n.t('profile.signOut'),
    danger: true,
  });

/** Ends the sign-in on this device, and removes the user's queue and cached projects from it. */
export const wipeDevice = outbox.wipe;

export async function signOut() {
  const userId = session.get().user.id;
  const hasEditsToLose = hasUnsentEdits() || outbox.edits.get().some(hasProblem) || hasDrafts();
  if (hasEditsToLose && !(await agreesToLoseEdits())) return;
  const refreshToken = session.get()?.refreshToken;
  const wiped = wipeDevice(userId);
  // Leaving must work offline too, and the only copy of the token is gone either way.
  api.post('/auth/sign-out', { refreshToken }).catch(() => {});
  await wiped;
}

/** Picks up a name that was changed on another device. */
export const useFreshProfile = () =>
  useQuery({
    queryKey: ['me'],
    async queryFn() {
      const user = await fetchJson('/me');
      if (session.get()?.user.id === user.id) session.update({ user });
      return user;
    },
  });

/** With the same `key`, a retry after a lost reply succeeds. */
export async function deleteAccount(key) {
  const userId = session.get().user.id;
  await sendOnce(key, (options) => api.delete('/me', options));
  await wipeDevice(userId);
}
