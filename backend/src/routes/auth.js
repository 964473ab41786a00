import { codeEntrySchema, codeRequestSchema, refreshSchema } from '@turnkey/domain/schemas/signIn';
import * as auth from '../controllers/auth.js';
import { route } from './define.js';

export default [
  route('GET /auth/privacy', { public: true }, auth.privacy),
  route('POST /auth/sms/request', { public: true, body: codeRequestSchema }, auth.requestCode),
  route('POST /auth/sms/verify', { public: true, body: codeEntrySchema }, auth.verifyCode),
  route('POST /auth/refresh', { public: true, body: refreshSchema }, auth.refresh),
  route('POST /auth/sign-out', { public: true, body: refreshSchema }, auth.signOut),
];
