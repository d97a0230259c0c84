declare module 'pg/lib/utils.js' {
  /** Turns a value into the text or bytes that pg would send for it. */
  export function prepareValue(value: unknown): string | Buffer | null;
}
