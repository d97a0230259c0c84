import type { DistanceService } from './distance/distance-service.ts';
import type { Mailer } from './mail/mailer.ts';

/** The outside world, each part behind an interface of our own. */
export interface Adapters {
  distance: DistanceService;

  mailer: Mailer;
}
