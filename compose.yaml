# Settings come from a .env file beside this one: see docs/deploy.md.
name: turnkey

services:
  app:
    build:
      context: .
      args:
        EXPO_PUBLIC_SENTRY_DSN: ${EXPO_PUBLIC_SENTRY_DSN:-}
    env_file: .env
    environment:
      MONGODB_URI: mongodb://db:27017/turnkey?replicaSet=turnkey
      # The one proxy that the port below is meant for.
      TRUST_PROXY: ${TRUST_PROXY:-1}
    # On loopback, so that the only way in is the TLS proxy on this host.
    ports:
      - 127.0.0.1:4000:4000
    volumes:
      - backups:/backups
    networks: [default, database]
    depends_on:
      db:
        condition: service_healthy
    init: true
    cap_drop: [ALL]
    restart: unless-stopped
    stop_grace_period: 20s

  db:
    image: mongo:8.0
    user: mongodb
    # The log of slow queries would quote phones and typed text.
    command: [mongod, --replSet, turnkey, --bind_ip_all, --slowOpSampleRate, '0']
    volumes:
      - database:/data/db
    networks: [database]
    # The first check also makes it a replica set, which transactions need.
    healthcheck:
      test:
        - CMD
        - mongosh
        - --quiet
        - --eval
        - >-
          if (!db.hello().setName) rs.initiate({ _id: 'turnkey', members: [{ _id: 0, host: 'db:27017' }] });
          quit(db.hello().isWritablePrimary ? 0 : 1);
      interval: 10s
      timeout: 10s
      start_period: 60s
    restart: unless-stopped
    stop_grace_period: 60s

networks:
  # The database has no password: only the app can reach it, and it can reach nothing.
  database:
    internal: true

volumes:
  database:
  backups:
