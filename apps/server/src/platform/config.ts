import type { KeyObject } from 'node:crypto';

export interface Config {
  demo: boolean;
  databaseUrl: string;
  /** Signs access tokens and keys the hash of sign-in codes. */
  secret: KeyObject;
  /** Where people reach this server, for links in e-mails and on tags. No trailing slash. */
  publicUrl: string;
}
