import { signedOut } from '@turnkey/domain/errors';
import { clock } from '../config/clock.js';

export const authenticate = (signer) => (request, _response, next) => {
  const token = request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
  request.userId = signer.verifyAccess(token, clock.now());
  next(request.userId ? undefined : signedOut());
};
