import { io } from 'socket.io-client';

/** Opens a socket as the app does, until the test `t` ends. Rejects if the server refuses it. */
export async function connectDevice(t, url, auth) {
  const socket = io(url, { transports: ['websocket'], forceNew: true, reconnection: false, auth });
  t.after(() => socket.disconnect());
  const hints = [];
  socket.on('changed', (hint) => hints.push(hint));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));

  /** Waits for a hint that names `part`, and takes all that came up to it. */
  async function hearUntil(part) {
    const end = () => hints.findIndex(({ parts }) => parts.includes(part)) + 1;
    while (end() === 0) await new Promise((resolve) => socket.once('changed', resolve));
    return hints.splice(0, end());
  }

  return { socket, hints, hearUntil };
}
