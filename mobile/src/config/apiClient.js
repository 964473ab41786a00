import { LIMITS } from '@turnkey/domain/limits';
import axios from 'axios';

/** A failed call, worded for the user. Without a `status`, no answer came. */
export class ApiError extends Error {
  constructor({ message, ...details }) {
    super(message);
    Object.assign(this, details);
  }

  /** Whether the same call may succeed later as it is. */
  get isPassing() {
    return !this.status || this.status === 429 || this.status >= 500;
  }
}

/**
 * The axios client: it signs calls, renews an expired token once, and fails with an ApiError.
 * While `isOnline()` is false a call fails at once; `onNoAnswer` hears of one that got no reply.
 */
export function createApiClient({
  baseURL,
  session,
  clock,
  i18n,
  originId,
  isOnline = () => true,
  onNoAnswer,
}) {
  // There are no cookies here, and a browser would hold every call while axios looks for one.
  const client = axios.create({ baseURL, timeout: LIMITS.requestMs, withXSRFToken: false });

  function toApiError({ response, code, config }) {
    // Anything but our own error shape came from a proxy or a captive portal, not from the server.
    if (!response?.data?.code) {
      const cause = code === 'ECONNABORTED' || code === 'ETIMEDOUT' ? 'timeout' : 'unreachable';
      onNoAnswer?.();
      return new ApiError({
        code: cause,
        message: i18n.t(`sync.${cause}`),
        proxyStatus: response?.status,
      });
    }
    const retryAfterMs = Number(response.headers['retry-after'] ?? 0) * 1000;
    const { data, status } = response;
    return new ApiError({ ...data, status, retryAfterMs, userId: config?.userId });
  }

  async function renewTokens() {
    const { refreshToken } = session.get();
    // Another tab may have renewed it, or the user may have left, while this call was out.
    const isStillCurrent = () => session.get()?.refreshToken === refreshToken;
    try {
      const { data } = await client.post('/auth/refresh', { refreshToken });
      if (isStillCurrent()) session.update(data);
    } catch (error) {
      if (error.status !== 401) throw error;
      if (isStillCurrent()) session.set(null);
    }
  }

  let renewal;

  client.interceptors.request.use((config) => {
    if (!isOnline()) throw new ApiError({ code: 'offline', message: i18n.t('sync.offline') });
    const signedIn = session.get();
    // A call belongs to whoever made it, and is never repeated under another's name.
    config.userId ??= signedIn?.user.id;
    config.accessToken = signedIn?.user.id === config.userId ? signedIn?.accessToken : undefined;
    config.sentAt = clock.deviceNow();
    config.headers.set('Authorization', config.accessToken ? `Bearer ${config.accessToken}` : null);
    config.headers.set({ 'Accept-Language': i18n.language, 'Origin-Id': originId });
    return config;
  });

  client.interceptors.response.use(
    (response) => {
      const serverTime = Number(response.headers['server-time']);
      if (!serverTime) throw toApiError({});
      clock.correct(serverTime, response.config.sentAt);
      return response;
    },
    async (error) => {
      if (axios.isCancel(error) || error instanceof ApiError) throw error;
      const { config, response } = error;
      const mayRenew = config?.accessToken && !config.isRepeat && !config.url.startsWith('/auth/');
      if (response?.status !== 401 || !mayRenew) throw toApiError(error);

      if (session.get()?.accessToken === config.accessToken) {
        await (renewal ??= renewTokens().finally(() => (renewal = undefined)));
      }
      return client.request({ ...config, isRepeat: true });
    },
  );

  return client;
}
