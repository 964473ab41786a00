import { api, originId } from './api';
import { serverUrl } from './serverUrl';
import { session } from './session';

/**
 * The signed-in user's line to the server. `onHint({ projectId, parts })` is called when something
 * has changed, and `onConnect()` each time the line opens, as hints may have been missed before.
 */
export function createSocket({ onHint, onConnect }) {
  let socket;
  let isClosed = false;
  let wasAdmitted = true;

  async function load() {
    const { io } = await import('socket.io-client');
    if (isClosed || socket) return;
    socket = io(serverUrl, {
      transports: ['websocket'],
      forceNew: true,
      reconnectionDelayMax: 30_000,
      auth: (send) => send({ token: session.get()?.accessToken, origin: originId }),
    });
    socket.on('changed', onHint);
    socket.on('connect', () => {
      wasAdmitted = true;
      onConnect();
    });
    socket.on('disconnect', onDropped);
    socket.on('connect_error', onDropped);
  }

  async function reopen() {
    // Any call to the API renews an expired token.
    if (!socket.active) await api.get('/me');
    // Disconnecting first cuts short the wait between the library's own attempts.
    if (!isClosed && !socket.connected) socket.disconnect().connect();
  }

  /** Opens the line unless it is open. A failure is left to the next call. */
  async function open() {
    if (isClosed || socket?.connected) return;
    await (socket ? reopen() : load()).catch(() => {});
  }

  // The library retries a lost connection itself, but not one that the server ended or refused.
  function onDropped() {
    if (socket.active || !wasAdmitted) return;
    wasAdmitted = false;
    open();
  }

  return {
    open,
    isConnected: () => Boolean(socket?.connected),
    close() {
      isClosed = true;
      socket?.disconnect();
    },
  };
}
