type PickedPhoto =
  | { readonly kind: "cancelled" }
  | { readonly kind: "tooLarge" }
  | { readonly kind: "picked"; readonly bytes: Uint8Array };

/**
 * The chosen file with its metadata, unless it is over `maxBytes`. The original
 * is left alone, and no copy stays behind. Rejects when it cannot be read.
 * On Android, a photo too large to decode whole comes subsampled.
 */
export declare function pickPhoto(maxBytes: number): Promise<PickedPhoto>;
