import pino from 'pino';

/** An error whose message is our own fixed wording, and so may be logged. */
export class LoggableError extends Error {
  name = 'LoggableError';
}

/** Any other message may quote a stored or typed value, in lines that can pass for frames. */
function describeError(error) {
  const { name, message = '', stack = '' } = error;
  const messageAt = stack.indexOf(message);
  const trace = messageAt < 0 ? '' : stack.slice(messageAt + message.length);
  return {
    name,
    code: error.codeName ?? error.code,
    message: error instanceof LoggableError ? message : undefined,
    frames: trace.split('\n').filter((line) => /^\s+at /.test(line)),
  };
}

/** Only named fields reach the log, so no header, query, body or typed text can. */
export const LOG_SERIALIZERS = {
  req: ({ id, method }) => ({ id, method }),
  res: ({ statusCode, req }) => ({ statusCode, route: req.route?.path }),
  err: describeError,
};

// Standard output is left to the lines that a person reads: the address and local SMS texts.
export const createLogger = (level, destination = process.stderr) =>
  pino({ level, serializers: LOG_SERIALIZERS }, destination);
