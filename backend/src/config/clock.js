/** The one source of time in the server. Tests and the demo replace `now`. */
export const clock = { now: () => Date.now() };
