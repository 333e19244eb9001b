/**
 * `picked`: the user chose a receiver, which tells nothing of delivery.
 * `dismissed` is no proof of the opposite: real shares come back as cancelled.
 */
export type SheetAnswer = "picked" | "dismissed";

/** The system's share sheet. On a phone its promises may never settle. */
export interface ShareSheet {
  /**
   * The file must be in a cache folder, and the receiver sees its name. A
   * browser may have no sheet for it, or open one only straight after a tap.
   */
  shareFile(
    path: string,
    mimeType: string,
  ): Promise<SheetAnswer | "noSheet" | "needsTap">;
  /** A browser without a sheet copies the link or text. */
  shareText(
    kind: "url" | "text",
    text: string,
  ): Promise<SheetAnswer | "copied">;
}

export declare const shareSheet: ShareSheet;
