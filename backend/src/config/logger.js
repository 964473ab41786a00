import pino from 'pino';

// What the database and its driver say of an error can quote a stored value.
const mayQuoteData = (error) => /Mongo|BSON|Cast|Validation/.test(error.name);

function describeError(error) {
  return {
    name: error.name,
    code: error.codeName ?? error.code,
    message: mayQuoteData(error) ? undefined : error.message,
    frames: error.stack?.split('\n').filter((line) => /^\s+at /.test(line)),
  };
}

/** Only named fields reach the log, so no header, query, body or typed text can. */
export const LOG_SERIALIZERS = {
  req: ({ method }) => ({ method }),
  res: ({ statusCode, req }) => ({ statusCode, route: req.route?.path }),
  err: describeError,
};

// Standard output is left to the lines that a person reads: the address and local SMS texts.
export const createLogger = (level, destination = process.stderr) =>
  pino({ level, serializers: LOG_SERIALIZERS }, destination);
