/** Two taps this close in time and place are one gesture. */
export const DOUBLE_TAP = { ms: 400, points: 24 };
