import { loadBundledPostcodes } from '#features/places/index.ts';
import { migrate, oneCopyAtATime } from '#platform/database/migrate.ts';
import type { OwnedServices } from '#platform/services.ts';

export const prepareDatabase = (services: OwnedServices): Promise<void> =>
  oneCopyAtATime(services, async () => {
    await migrate(services);
    await loadBundledPostcodes(services);
  });
