import type { DistanceService } from './distance/distance-service.ts';
import type { FileStore } from './files/file-store.ts';
import type { Geocoder } from './geocoder/geocoder.ts';
import type { Mailer } from './mail/mailer.ts';
import type { PaymentProvider } from './payments/payment-provider.ts';
import type { PushSender } from './push/push-sender.ts';

/** The outside world, each part behind an interface of our own. */
export interface Adapters {
  distance: DistanceService;
  files: FileStore;
  geocoder: Geocoder;
  mailer: Mailer;
  paymentProvider: PaymentProvider;
  pushSender: PushSender;
}
