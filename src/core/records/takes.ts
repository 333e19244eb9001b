// Takes and their holds: the stored format and the store.
import * as v from "valibot";
import { MODES } from "@/core/pose/live-sample";
import { idField, numberField, timestampField } from "./fields";
import { recordList } from "./record-list";

export const NOTE_LIMIT = 200;

export const VIDEO_VERSIONS = ["original", "withAngle", "bestMoment"] as const;
export type VideoVersion = (typeof VIDEO_VERSIONS)[number];

const holdSchema = v.object({
  id: idField,
  /** From the start of the take, which is its video's first frame. */
  atSec: numberField(0),
  angleDeg: numberField(0, 180),
  confidence: numberField(0, 1),
  mode: v.picklist(MODES),
  /** A straddle if the mode is Side, and a front split if it is Front. */
  split: v.boolean(),
  /** The user has struck it out, so it does not count. */
  struck: v.boolean(),
  /** Null until the picture has been stored, and if it could not be. */
  thumbnailPath: v.nullable(v.string()),
  /** The frame at full size, with nothing drawn on it. Only the highest holds keep one. */
  framePath: v.nullable(v.string()),
});

export type Hold = Readonly<v.InferOutput<typeof holdSchema>>;

export const takeSchema = v.object({
  id: idField,
  startedAt: timestampField,
  durationSec: numberField(0),
  /**
   * - `open`: it is being measured, and recorded if it has a video.
   * - `review`: its Summary is open, or is waiting to open.
   * - `closed`: it is only in History. With no hold and no video, it is the
   *   tombstone of a deleted take whose files may not be gone yet.
   */
  stage: v.picklist(["open", "review", "closed"]),
  videoPath: v.nullable(v.string()),
  note: v.string(),
  /** In time order. */
  holds: v.pipe(v.array(holdSchema), v.readonly()),
  /** Keys of what is already in the gallery, so that saving it again asks first. */
  savedVersions: v.pipe(v.array(v.string()), v.readonly()),
  /** Original or With angle has been handed to a share sheet. */
  shared: v.optional(v.boolean()),
  /** Until it closes: the take that was being measured when Record was tapped. */
  earlierId: v.optional(idField),
  /** From format version 1, which kept a take's other holds only in its track. */
  migrated: v.optional(v.boolean()),
});

export type Take = Readonly<v.InferOutput<typeof takeSchema>>;

export const takes = recordList<Take>(
  "take",
  takeSchema,
  (take) => take.startedAt,
);

/** An open take with nothing in it. */
export const newTake = (id: string, startedAt: string): Take => ({
  id,
  startedAt,
  durationSec: 0,
  stage: "open",
  videoPath: null,
  note: "",
  holds: [],
  savedVersions: [],
});

export const tombstoneOf = ({
  id,
  startedAt,
}: Pick<Take, "id" | "startedAt">): Take => ({
  ...newTake(id, startedAt),
  stage: "closed",
});

export const picturesOf = (holds: readonly Hold[]): string[] =>
  holds
    .flatMap((hold) => [hold.thumbnailPath, hold.framePath])
    .filter((path) => path !== null);
