// Keeps the best hold of each direction, from a reset or Record until Stop or
// leaving the screen. Pure: each change lists the drafts to store and to remove.
import type { DetectedHold, Mode } from "@/core/pose/live-sample";
import type { SessionDraft } from "@/core/records/drafts";
import { holdsAngle } from "@/core/records/sessions";
import {
  bestPerDirection,
  competes,
  directionOf,
  filedUnder,
  hasOffer,
} from "@/core/sessions/draft-rules";
import { bestFields } from "./new-drafts";

/** The latest report of a hold. Its draft is stored only if it is in `drafts`. */
export interface ReportedHold {
  readonly hold: DetectedHold;
  readonly draft: SessionDraft;
  /** It beats every other hold of its direction. */
  readonly isBest: boolean;
}

export interface HoldGroup {
  readonly id: string;
  /** Every one of these is stored. */
  readonly drafts: readonly SessionDraft[];
  /** By hold id: the pipeline reports one hold several times. */
  readonly reported: Readonly<Record<number, ReportedHold>>;
  readonly latest: ReportedHold | null;
}

export const emptyGroup = (id: string): HoldGroup => ({
  id,
  drafts: [],
  reported: {},
  latest: null,
});

export interface GroupChange {
  readonly group: HoldGroup;
  /** Drafts that are new or have changed. */
  readonly changed: readonly SessionDraft[];
  readonly removed: readonly SessionDraft[];
}

/** A hold goes under the chip's mode, with an offer if it looked like another. */
function filingOf(group: HoldGroup, direction: Mode | null, chip: Mode) {
  if (direction === null || direction === chip) return filedUnder(chip);
  // She has chosen that mode earlier in this take, so there is nothing to ask.
  const chosenBefore = group.drafts.some(
    (draft) => draft.mode === direction && !hasOffer(draft),
  );
  return chosenBefore
    ? filedUnder(direction)
    : { mode: chip, suggestedMode: direction };
}

/**
 * Adds a hold, or updates it. `blank` is the draft that a new one starts from,
 * and `zeroMs` the start of that draft.
 */
export function addHold(
  group: HoldGroup,
  hold: DetectedHold,
  blank: SessionDraft,
  zeroMs: number,
): GroupChange {
  const before = group.reported[hold.id] as ReportedHold | undefined;
  const stored = group.drafts.find(({ id }) => id === before?.draft.id);
  const base = stored ?? before?.draft ?? { ...blank, groupId: group.id };
  // Filing it anew at every report would undo her answer to its offer.
  const refile = before?.hold.direction !== hold.direction;
  const draft: SessionDraft = {
    ...base,
    ...(refile && filingOf(group, hold.direction, blank.mode)),
    ...bestFields(hold, zeroMs),
  };

  const isLatest = hold.id >= (group.latest?.hold.id ?? hold.id);
  const rest = group.drafts.filter((other) => other !== stored);
  const isBest =
    holdsAngle(draft) &&
    rest.every(
      (other) =>
        !competes(other, draft) || other.bestAngleDeg < draft.bestAngleDeg,
    );
  const report = { hold, draft, isBest };
  const all = isBest ? [...rest, draft] : rest;

  // Until a later hold comes, the latest may yet be recognised as another
  // direction. It must not displace a best meanwhile.
  const latest = isLatest ? report : group.latest;
  const undecidedId = latest?.hold.direction === null && latest.draft.id;
  const { dropped } = bestPerDirection(
    all.filter(({ id }) => id !== undecidedId),
  );
  return {
    group: {
      ...group,
      drafts: all.filter((other) => !dropped.includes(other)),
      reported: { ...group.reported, [hold.id]: report },
      latest,
    },
    changed: isBest ? [draft] : [],
    removed: stored && !isBest ? [...dropped, stored] : dropped,
  };
}

/** Answers the offers that `modeFor` gives a mode for. */
export function answerOffers(
  group: HoldGroup,
  modeFor: (offered: SessionDraft) => Mode | false,
): GroupChange {
  const drafts = group.drafts.map((draft) => {
    const mode = hasOffer(draft) && modeFor(draft);
    return mode ? { ...draft, ...filedUnder(mode) } : draft;
  });
  const changed = drafts.filter((draft) => !group.drafts.includes(draft));
  return { group: { ...group, drafts }, changed, removed: [] };
}

/** The best to show: that of the direction that she last danced, else the chip's. */
export function shownBest(group: HoldGroup, chip: Mode) {
  const latest = group.latest?.draft;
  const current = group.drafts.find(({ id }) => id === latest?.id) ?? latest;
  const direction = current ? directionOf(current) : chip;
  const angles = group.drafts
    .filter((draft) => directionOf(draft) === direction)
    .map(({ bestAngleDeg }) => bestAngleDeg);
  return {
    direction,
    angleDeg: angles.length > 0 ? Math.max(...angles) : null,
  };
}
