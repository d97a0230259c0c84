import { join } from 'node:path';
import { root } from '../setup/run.js';

export const app = join(root, 'apps/mobile');

/** Builds ask Expo's servers nothing, and leave the server's address to the page that loads them. */
export const forExport = {
  cwd: app,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: undefined },
};
