FROM node:22-bookworm AS build
WORKDIR /src
COPY . .
ARG EXPO_PUBLIC_SENTRY_DSN
# Packing installs the locked packages and builds the web app first.
RUN npm pack && npm install --global --prefix /installed ./turnkey-*.tgz

# MongoDB's image has the programs that `turnkey backup` and `turnkey restore` run.
FROM mongo:8.0
COPY --from=build /usr/local/bin/node /usr/local/bin/node
COPY --from=build /installed/lib/node_modules/turnkey /opt/turnkey
RUN ln -s /opt/turnkey/bin/turnkey.js /usr/local/bin/turnkey \
  && install -d -o mongodb -g mongodb /var/lib/turnkey /backups
ARG EXPO_PUBLIC_SENTRY_DSN
# TRUST_PROXY is left to whoever runs the image: only they know what stands in front of it.
ENV NODE_ENV=production HOST=0.0.0.0 PORT=4000 EXPO_PUBLIC_SENTRY_DSN=$EXPO_PUBLIC_SENTRY_DSN
USER mongodb
WORKDIR /var/lib/turnkey
VOLUME /var/lib/turnkey
EXPOSE 4000
HEALTHCHECK --interval=15s --timeout=10s --start-period=60s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["turnkey"]
CMD ["serve"]
