name: allone

services:
  allone:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
      args:
        GOOGLE_MAPS_WEB_KEY: ${GOOGLE_MAPS_WEB_KEY:-}
    restart: unless-stopped
    init: true
    # The server gives requests that are under way 20 seconds.
    stop_grace_period: 30s
    depends_on:
      postgres:
        condition: service_healthy
    env_file: .env
    environment:
      DATABASE_URL: postgres://allone@postgres/allone
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
      TRUST_PROXY: &proxy-subnet ${PROXY_SUBNET:-172.29.40.0/24}
    volumes:
      - data:/data
      - backups:/backups
    networks: [proxy, database]
    logging: &rotated
      driver: local

  postgres:
    image: postgres:15-bookworm
    restart: unless-stopped
    shm_size: 256m
    environment:
      POSTGRES_USER: allone
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, which stays closed while the first start sets the database up.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=allone]
      interval: 5s
      retries: 20
    networks: [database]
    logging: *rotated

  caddy:
    image: caddy:2
    restart: unless-stopped
    depends_on: [allone]
    environment:
      DOMAIN: ${DOMAIN:?Set DOMAIN in .env}
    ports:
      - 80:80
      - 443:443
      - 443:443/udp
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    networks: [proxy]
    logging: *rotated

networks:
  proxy:
    ipam:
      config:
        - subnet: *proxy-subnet
  database:
    internal: true

volumes:
  data:
  backups:
  postgres:
  certificates:
