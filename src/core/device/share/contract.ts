/**
 * The system's share sheet. `closed` tells nothing of delivery: real shares come
 * back as cancelled, and on a phone the promise may never settle.
 */
export interface ShareSheet {
  /**
   * The file must be in a cache folder, and the receiver sees its name. A
   * browser may have no sheet for it, or open one only straight after a tap.
   */
  offerFile(
    path: string,
    mimeType: string,
  ): Promise<"closed" | "noSheet" | "needsTap">;
  /** A browser without a sheet copies the link. */
  offerLink(url: string): Promise<"closed" | "copied">;
}

export declare const shareSheet: ShareSheet;
