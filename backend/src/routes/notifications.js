import { pageQuery } from '@turnkey/domain/schemas/fields';
import * as notifications from '../controllers/notifications.js';
import { route } from './define.js';

export default [
  route('GET /notifications', { query: pageQuery }, notifications.list),
  route('POST /notifications/read', {}, notifications.readAll),
  route('POST /notifications/:id/read', {}, notifications.readOne),
];
