import { defineModel } from './define.js';

/** What Socket.IO's adapter writes for the other instances, which read it from a change stream. */
export const SocketEvent = defineModel('SocketEvent', { createdAt: Date }, [
  [{ createdAt: 1 }, { expireAfterSeconds: 60 }],
]);
