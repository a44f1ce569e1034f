# Built from the repository's root: docker build --file deploy/Dockerfile .
ARG NODE_VERSION=22

FROM node:${NODE_VERSION}-bookworm AS build
WORKDIR /source
COPY . .
ARG GOOGLE_MAPS_WEB_KEY
# Installing also builds the server and the web app.
RUN npm ci
# Keeps only what the server needs, at the lockfile's versions.
RUN npm pkg delete workspaces devDependencies scripts && npm prune --ignore-scripts

FROM node:${NODE_VERSION}-bookworm-slim
WORKDIR /opt/allone
COPY --from=build /source/node_modules node_modules
COPY --from=build /source/package.json .
COPY --from=build /source/dist dist
RUN ln -s /opt/allone/dist/allone.js /usr/local/bin/allone \
  && install -d -o node -g node -m 700 /data /backups

USER node
WORKDIR /backups
ENV NODE_ENV=production HOST=0.0.0.0 PORT=4000 DATA_DIR=/data
VOLUME /data
EXPOSE 4000
HEALTHCHECK --interval=10s --timeout=5s --start-period=60s CMD ["node", "-e", \
  "fetch(`http://127.0.0.1:${process.env.PORT}/readyz`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["allone", "serve"]
