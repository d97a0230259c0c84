# Not run: no Docker engine was at hand. The settings go in .env; see docs/operating.md.
services:
  proxy:
    image: caddy:2
    command: caddy reverse-proxy --from ${PUBLIC_URL:?} --to app:3000
    ports: ['80:80', '443:443']
    volumes: ['certificates:/data']
    networks: [front]
    restart: unless-stopped

  app:
    build: .
    env_file: .env
    environment:
      DATABASE_URL: postgres://postgres:${POSTGRES_PASSWORD:?}@database/postgres
      TRUSTED_PROXIES: 172.30.0.0/24
    networks: [front, back]
    depends_on:
      database: { condition: service_healthy }
    stop_grace_period: 30s
    restart: unless-stopped

  database:
    image: postgres:17
    environment:
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username postgres
      interval: 5s
    volumes: ['database:/var/lib/postgresql/data']
    networks: [back]
    restart: unless-stopped

networks:
  front:
    ipam:
      config: [{ subnet: 172.30.0.0/24 }]
  back:
    internal: true

volumes:
  certificates:
  database:
