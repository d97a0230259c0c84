import { features, jobs } from '#features/index.ts';
import { loadBundledPostcodes } from '#features/places/index.ts';
import { migrate } from '#platform/database/migrate.ts';
import { createApp } from '#platform/http/create-app.ts';
import { startWorker } from '#platform/jobs.ts';
import type { Services } from '#platform/services.ts';

export async function prepareDatabase(services: Services): Promise<void> {
  await migrate(services);
  await loadBundledPostcodes(services);
}

export async function serveHttp(services: Services, address: { host: string; port: number }) {
  const app = await createApp(services, features);
  const url = await app.listen(address);
  return { url, http: app.server, stop: () => app.close() };
}

export const workJobs = (services: Services) => startWorker(services, jobs);
