import * as health from '../controllers/health.js';
import { route } from './define.js';

export default [route('GET /health', { public: true }, health.check)];
