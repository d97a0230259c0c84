/** Photos and PDFs by key. Who may read one is for its feature to decide. */
export interface FileStore {
  /** Replaces what the key held before. */
  put(key: string, bytes: Uint8Array, mediaType: string): Promise<void>;
  get(key: string): Promise<Uint8Array | undefined>;
  /** Keys that hold nothing are passed over. */
  remove(keys: readonly string[]): Promise<void>;
}
