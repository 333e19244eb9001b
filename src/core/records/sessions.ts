// The sessions in History: their stored format and their store.
import * as v from "valibot";
import { MODES } from "@/core/pose/live-sample";
import { idField, numberField, timestampField } from "./fields";
import { recordList } from "./record-list";

export const NOTE_LIMIT = 200;

export const VIDEO_VERSIONS = ["original", "withAngle", "bestMoment"] as const;
export type VideoVersion = (typeof VIDEO_VERSIONS)[number];

export const sessionSchema = v.object({
  id: idField,
  startedAt: timestampField,
  durationSec: numberField(0),
  mode: v.picklist(MODES),
  bestAngleDeg: numberField(0, 180),
  bestAtSec: numberField(0),
  thumbnailPath: v.string(),
  videoPath: v.nullable(v.string()),
  note: v.string(),
  confidence: numberField(0, 1),
  /** Keys of what is already in the gallery, so that saving it again asks first. */
  savedVersions: v.optional(v.array(v.string()), () => []),
  /** Original or With angle has been handed to a share sheet. */
  shared: v.optional(v.boolean()),
  /** An unanswered offer: the best looked like this direction, not like `mode`. */
  suggestedMode: v.optional(v.picklist(MODES)),
});

export type Session = Readonly<v.InferOutput<typeof sessionSchema>>;

export const sessions = recordList<Session>("sessions", sessionSchema);

/** A best under 5° does not make a session. */
export const holdsAngle = (session: Session): boolean =>
  session.bestAngleDeg >= 5;
