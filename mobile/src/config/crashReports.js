// Expo writes the setting into the bundle, so without it Sentry is left out altogether.
const reporter = process.env.EXPO_PUBLIC_SENTRY_DSN
  ? import('./crashReportsClient')
      .then(({ startReporting }) => startReporting(process.env.EXPO_PUBLIC_SENTRY_DSN))
      // The app must work where its reporter cannot be fetched.
      .catch(() => null)
  : null;

/** For a crash that was caught. Uncaught ones report themselves. */
export const reportCrash = (error) => reporter?.then((report) => report?.(error));
