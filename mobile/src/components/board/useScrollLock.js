/** On a phone the active gesture already takes the touch away from the lists. */
export function useScrollLock() {}
