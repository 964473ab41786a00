/** The server's time as a device can best tell it, since its own clock may be wrong. */
export function createServerClock({ deviceNow = () => Date.now(), offset = 0, onCorrected } = {}) {
  return {
    deviceNow,
    now: () => deviceNow() + offset,

    /** The server stamped a reply between `sentAt` and now, which bounds the true offset. */
    correct(serverTime, sentAt) {
      const bounded = Math.min(Math.max(offset, serverTime - deviceNow()), serverTime - sentAt);
      if (bounded === offset) return;
      offset = bounded;
      onCorrected?.(offset);
    },
  };
}
