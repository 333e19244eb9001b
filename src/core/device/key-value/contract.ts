/** A key with its new text, or with null to remove it. */
export type KeyValueChange = readonly [key: string, text: string | null];

/**
 * Durable text by key: MMKV on a phone, IndexedDB in a browser. A failure
 * rejects. On a phone, `files.prepare` must have finished first.
 */
export interface KeyValueStore {
  /** Everything that is stored. */
  entries(): Promise<Map<string, string>>;
  /**
   * Resolves once the changes would survive a kill. They are made in order, so
   * a kill or a failure leaves none of them, or only the first ones.
   */
  write(changes: readonly KeyValueChange[]): Promise<void>;
}

export declare const keyValueStore: KeyValueStore;
