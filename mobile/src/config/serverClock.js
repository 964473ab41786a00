/** The server's time as a device can best tell it, since its own clock may be wrong. */
export function createServerClock({ deviceNow = () => Date.now() } = {}) {
  const listeners = new Set();
  let offset = 0;
  let hasHeardServer = false;

  function setOffset(next) {
    offset = next;
    listeners.forEach((listener) => listener(offset));
  }

  return {
    deviceNow,
    now: () => deviceNow() + offset,
    toServerTime: (deviceTime) => deviceTime + offset,

    /** `listener` gets each new offset. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Takes the offset of an earlier run, until the server is heard. */
    resume(lastOffset) {
      if (!hasHeardServer) setOffset(lastOffset);
    },

    /** The server stamped a reply between `sentAt` and now, which bounds the true offset. */
    correct(serverTime, sentAt) {
      const bounded = Math.min(Math.max(offset, serverTime - deviceNow()), serverTime - sentAt);
      if (bounded !== offset || !hasHeardServer) setOffset(bounded);
      hasHeardServer = true;
    },
  };
}
