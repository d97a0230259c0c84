import { Option } from 'commander';
import type { Services } from '#platform/services.ts';
import { prepareDatabase } from '#server.ts';
import { borrowed, defaultDataFolder, reachDatabaseIn } from './data-folder.ts';
import { localServices } from './local-services.ts';

export interface DataOption {
  data?: string;
}

export const dataOption = () =>
  new Option(
    '--data <dir>',
    `the data folder (default: DATABASE_URL if it is set, else ${defaultDataFolder})`,
  );

export async function withDatabase<Result>(
  { data }: DataOption,
  work: (databaseUrl: string) => Promise<Result>,
): Promise<Result> {
  const { DATABASE_URL } = process.env;
  const database =
    !data && DATABASE_URL
      ? borrowed(DATABASE_URL)
      : await reachDatabaseIn(data ?? defaultDataFolder);
  return work(database.url).finally(() => database.stop());
}

/**
 * Runs a command's work on the migrated database, whether or not a server is running on it.
 * The adapters are the local ones: to send mail, enqueue a job, which the server then runs.
 */
export const withServices = <Result>(
  options: DataOption,
  work: (services: Services) => Promise<Result>,
): Promise<Result> =>
  withDatabase(options, async (databaseUrl) => {
    const services = localServices(databaseUrl);
    try {
      await prepareDatabase(services);
      return await work(services);
    } finally {
      await services.db.destroy();
    }
  });
