import { profileSchema } from '@turnkey/domain/schemas/profile';
import * as profile from '../controllers/profile.js';
import { route } from './define.js';

export default [
  route('GET /me', {}, profile.show),
  route('PATCH /me', { body: profileSchema }, profile.edit),
  route('DELETE /me', {}, profile.remove),
];
