import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

const IDENTIFIER = /^[\w$.<>]+$/;
const SCRIPT = /[\w.[\]()+-]+\.(js|bundle|jsbundle)$/;

const ifIdentifier = (text) => (IDENTIFIER.test(text ?? '') ? text : undefined);

// A stack starts with the error's message, whose lines can be mistaken for frames.
function framesOf({ stacktrace }) {
  return (stacktrace?.frames ?? []).flatMap(({ filename = '', function: name, lineno, colno }) => {
    const script = filename.split(/[?#]/)[0].match(SCRIPT)?.[0];
    if (!script || !lineno) return [];
    return { filename: `app:///${script}`, function: ifIdentifier(name), lineno, colno };
  });
}

/** A new event of these fields alone. Not the message: it can quote what someone typed. */
function anonymous({ event_id, timestamp, level, release, environment, exception }) {
  const values = (exception?.values ?? []).map((error) => ({
    type: ifIdentifier(error.type) ?? 'Error',
    mechanism: error.mechanism && { type: error.mechanism.type, handled: error.mechanism.handled },
    stacktrace: { frames: framesOf(error) },
  }));
  if (values.length === 0) return null;
  return {
    event_id,
    timestamp,
    level,
    release,
    environment,
    platform: 'javascript',
    tags: { os: Platform.OS },
    exception: { values },
  };
}

/** Reports uncaught errors from now on, and returns the function that reports a caught one. */
export function startReporting(dsn) {
  Sentry.init({
    dsn,
    release: `turnkey@${Constants.expoConfig?.version}`,
    // Native crashes would bypass `beforeSend`, with an installation id and their own messages.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    defaultIntegrations: false,
    integrations: [
      Platform.OS === 'web'
        ? Sentry.browserGlobalHandlersIntegration()
        : Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.dedupeIntegration(),
    ],
    beforeSend: anonymous,
  });
  return Sentry.captureException;
}
