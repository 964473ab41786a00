import { createHmac, createSecretKey } from 'node:crypto';
import jwt from 'jsonwebtoken';

const ACCESS_TOKEN_SECONDS = 15 * 60;

const seconds = (ms) => Math.floor(ms / 1000);

/** All that is done with the server's secret. `purpose` keeps one kind of token from being another. */
export function createSigner(secret) {
  // jsonwebtoken is some forty times slower when it is handed the secret as a string.
  const key = createSecretKey(Buffer.from(secret));

  const sign = (purpose, subject, now, expiresIn) =>
    jwt.sign({ iat: seconds(now) }, key, { audience: purpose, subject, expiresIn });

  /** The token's subject, or null when it is forged, expired or made for something else. */
  function verify(purpose, token, now) {
    try {
      const options = { audience: purpose, algorithms: ['HS256'], clockTimestamp: seconds(now) };
      return jwt.verify(token, key, options).sub;
    } catch {
      return null;
    }
  }

  return {
    sign,
    verify,
    signAccess: (userId, now) => sign('access', userId, now, ACCESS_TOKEN_SECONDS),
    verifyAccess: (token, now) => verify('access', token, now),
    /** When a token that has been verified runs out, in milliseconds. */
    expiryOf: (token) => jwt.decode(token).exp * 1000,
    hash: (...parts) => createHmac('sha256', key).update(JSON.stringify(parts)).digest('base64url'),
  };
}
