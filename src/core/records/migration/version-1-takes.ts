// Turns format version 1's sessions, drafts and tombstones into takes.
import * as v from "valibot";
import { MODES } from "@/core/pose/live-sample";
import {
  idField,
  localTimestamp,
  numberField,
  timestampField,
} from "@/core/records/fields";
import { tombstoneOf, type Hold, type Take } from "@/core/records/takes";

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
  savedVersions: v.optional(v.array(v.string()), () => []),
  shared: v.optional(v.boolean()),
  /** The direction that was recognised, if it was not the chip's. */
  suggestedMode: v.optional(v.picklist(MODES)),
});

/** A take or a hold on its way to History. A take without a best has the angle 0. */
export const draftSchema = v.object({
  ...sessionSchema.entries,
  stage: v.picklist(["pending", "recording", "review"]),
  /** For a hold: its take, or the holds that were measured with it. */
  groupId: v.optional(idField),
  /** For a take: the group that was being measured when Record was tapped. */
  earlierId: v.nullable(idField),
});

export const deletionSchema = v.object({
  id: idField,
  scope: v.picklist(["session", "video"]),
});

type Session = v.InferOutput<typeof sessionSchema>;
type Draft = v.InferOutput<typeof draftSchema>;
type Deletion = v.InferOutput<typeof deletionSchema>;

const STAGES = {
  pending: "closed",
  recording: "open",
  review: "review",
} as const;

const holdOf = (session: Session): Hold => ({
  id: session.id,
  atSec: session.bestAtSec,
  angleDeg: session.bestAngleDeg,
  confidence: session.confidence,
  mode: session.mode,
  split: false,
  struck: false,
  thumbnailPath: session.thumbnailPath,
  framePath: `frames/${session.id}.jpg`,
});

const takeOf = (session: Session): Take => ({
  id: session.id,
  startedAt: session.startedAt,
  durationSec: session.durationSec,
  stage: "closed",
  videoPath: session.videoPath,
  note: session.note,
  holds: session.bestAngleDeg > 0 ? [holdOf(session)] : [],
  savedVersions: session.savedVersions,
  shared: session.shared,
  migrated: true,
});

const directionOf = (draft: Draft) => draft.suggestedMode ?? draft.mode;
const highestFirst = (a: Draft, b: Draft) => b.bestAngleDeg - a.bestAngleDeg;

/** Version 1's rule for which holds made no session. */
const beats = (other: Draft, draft: Draft) =>
  (other.groupId ?? other.id) === draft.groupId &&
  directionOf(other) === directionOf(draft) &&
  other.suggestedMode === draft.suggestedMode &&
  other.bestAngleDeg >= draft.bestAngleDeg;

const withHold = (take: Take, hold: Hold): Take => ({
  ...take,
  durationSec: Math.max(take.durationSec, Math.floor(hold.atSec)),
  holds: [...take.holds, hold].sort((a, b) => a.atSec - b.atSec),
});

export function takesOfVersion1(
  sessions: ReadonlyMap<string, Session>,
  drafts: ReadonlyMap<string, Draft>,
  deletions: ReadonlyMap<string, Deletion>,
): Take[] {
  const takes = new Map<string, Take>();
  for (const [id, session] of sessions) takes.set(id, takeOf(session));

  for (const [id, draft] of drafts) {
    if (draft.groupId !== undefined) continue;
    takes.set(id, {
      ...takeOf(sessions.get(id) ?? draft),
      stage: STAGES[draft.stage],
      earlierId: draft.earlierId ?? undefined,
    });
  }

  for (const [id, { scope }] of deletions) {
    const take = takes.get(id);
    takes.set(
      id,
      take && scope === "video"
        ? { ...take, videoPath: null }
        : tombstoneOf({ id, startedAt: localTimestamp() }),
    );
  }

  const kept = [...drafts.values()]
    .filter(({ id }) => takes.get(id)?.holds.length)
    .map((draft) => ({ ...draft, ...sessions.get(draft.id) }));
  for (const draft of [...drafts.values()].sort(highestFirst)) {
    const { id, groupId } = draft;
    if (groupId === undefined || takes.has(id)) continue;
    if (kept.some((other) => beats(other, draft))) continue;
    kept.push(draft);
    const found = takes.get(groupId);
    const take =
      found && (found.videoPath || found.holds.length > 0)
        ? found
        : { ...takeOf(draft), id: groupId, holds: [] };
    const hold = holdOf({ ...draft, mode: directionOf(draft) });
    // Two sessions of one mode cannot share a take.
    if (take.holds.some(({ mode }) => mode === hold.mode)) {
      takes.set(id, takeOf(draft));
    } else takes.set(groupId, withHold(take, hold));
  }
  return [...takes.values()];
}
