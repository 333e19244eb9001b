// Describes a file to save or share: its format, and the name that its copy gets.

export interface OutgoingFile {
  /** The take or measurement that it belongs to. */
  readonly recordId: string;
  /** Relative, with the extension of its real format: mp4, mov or jpg. */
  readonly path: string;
  /** It is as the camera's recorder wrote it. */
  readonly isRecording?: boolean;
  /** The record's local timestamp. */
  readonly takenAt: string;
  /** What its name says after the date, such as `side` and `anglePart(92.5)`. */
  readonly nameParts: readonly string[];
}

interface Format {
  readonly extension: string;
  readonly kind: "video" | "photo";
  readonly mimeType: string;
}

const FORMATS: readonly Format[] = [
  { extension: "mp4", kind: "video", mimeType: "video/mp4" },
  { extension: "mov", kind: "video", mimeType: "video/quicktime" },
  { extension: "jpg", kind: "photo", mimeType: "image/jpeg" },
];

/** Throws on any other extension, which Android would file as a picture. */
export function formatOf({ path }: OutgoingFile): Format {
  const format = FORMATS.find(({ extension }) =>
    path.toLowerCase().endsWith(`.${extension}`),
  );
  if (!format) throw new Error(`Unknown format: ${path}`);
  return format;
}

/** Whole degrees, since a second dot in a name confuses some receivers. */
export const anglePart = (degrees: number) => `${Math.round(degrees)}deg`;

const PART_LIMIT = 24;

/**
 * Such as `Ballet_2027-01-06_18-30-00_side_93deg_4f0c.mp4`. The `tag` tells
 * copies apart, as Android throws once some 32 items share a name.
 */
export function outgoingName(file: OutgoingFile, tag: string): string {
  const [day, time] = file.takenAt.slice(0, 19).split("T");
  const parts = ["Ballet", day, time, ...file.nameParts, tag]
    .map((part) => (part.match(/[a-z0-9]+/gi) ?? []).join("-"))
    .filter((part) => part !== "")
    .map((part) => part.slice(0, PART_LIMIT));
  return `${parts.join("_")}.${formatOf(file).extension}`;
}
