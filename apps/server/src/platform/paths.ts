import { fileURLToPath } from 'node:url';

// The bundle is written two folders below apps/server too, so this holds for both.
const inServer = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const paths = {
  migrations: inServer('migrations'),
  assets: inServer('assets'),
  manifest: inServer('../../package.json'),
  webApp: inServer('../mobile/dist/web'),
};
