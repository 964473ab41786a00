import { IncomingMessage } from 'node:http';
import { createAdapter } from '@socket.io/mongo-adapter';
import mongoose from 'mongoose';
import { Server } from 'socket.io';
import { clock } from './config/clock.js';
import { SocketEvent } from './models/SocketEvent.js';
import { createHints } from './services/hints.js';

const EXPIRY_CHECK_MS = 1000;

const deviceRoom = (userId, origin) => `${userId}/${origin}`;

const admitDevice = (signer) => (socket, next) => {
  const { token, origin } = socket.handshake.auth;
  const userId = signer.verifyAccess(token, clock.now());
  if (!userId) return next(new Error('signed_out'));
  socket.data.expiresAt = signer.expiryOf(token);
  socket.join(userId);
  if (typeof origin === 'string') socket.join(deviceRoom(userId, origin));
  return next();
};

function dropExpired(io) {
  const now = clock.now();
  for (const socket of io.sockets.sockets.values()) {
    if (socket.data.expiresAt <= now) socket.disconnect(true);
  }
}

function joinOtherInstances(io) {
  const events = mongoose.connection.db.collection(SocketEvent.collection.name);
  io.adapter(createAdapter(events, { addCreatedAtField: true }));
}

/**
 * Node hands every request with an `Upgrade` header to the socket server, which drops those that
 * are not its own. Java's client and `curl --http2` offer HTTP/2 that way, and need a plain reply.
 */
export class WebSocketOnlyRequest extends IncomingMessage {
  set upgrade(isOffered) {
    this.offersUpgrade = isOffered;
  }

  get upgrade() {
    return this.offersUpgrade && /^websocket$/i.test(this.headers.upgrade);
  }
}

/** The HTTP server cannot close these itself, and a polite close waits 30 s for a lost phone. */
function trackUpgraded(httpServer) {
  const connections = new Set();
  httpServer.on('upgrade', (_request, connection) => {
    if (!httpServer.listening) return connection.destroy();
    connections.add(connection);
    return connection.once('close', () => connections.delete(connection));
  });
  return connections;
}

/** Tells signed-in devices which parts of which project have changed, and nothing more. */
export function attachSocketServer(httpServer, { settings, signer, changes }) {
  const io = new Server(httpServer, {
    // Long polling would need every request of a device to reach the same instance.
    transports: ['websocket'],
    serveClient: false,
    // A device sends its token and nothing else.
    maxHttpBufferSize: 4096,
    connectTimeout: 15_000,
  });
  const upgraded = trackUpgraded(httpServer);
  // The embedded database serves one process.
  const hasOtherInstances = Boolean(settings.mongodbUri);
  if (hasOtherInstances) joinOtherInstances(io);
  io.use(admitDevice(signer));
  const expiryCheck = setInterval(() => dropExpired(io), EXPIRY_CHECK_MS).unref();

  function deliver(projectId, batch) {
    for (const { userId, origin, parts } of batch) {
      const devices = io.local.to(userId).except(origin ? deviceRoom(userId, origin) : []);
      devices.emit('changed', { projectId, parts });
    }
  }

  // A plain broadcast would store a record per person, and keep our own devices waiting for it.
  const hints = createHints((projectId, batch) => {
    deliver(projectId, batch);
    if (hasOtherInstances) io.serverSideEmit('hints', projectId, batch);
  });
  io.on('hints', deliver);
  changes.on('changed', hints.add);

  return {
    /** Drops the devices, which then reconnect to another instance or to this one's successor. */
    hangUp: () => upgraded.forEach((connection) => connection.destroy()),
    async close() {
      clearInterval(expiryCheck);
      await hints.allSent();
      await io.close();
    },
  };
}
