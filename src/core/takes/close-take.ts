// Closing a take: when Measure is left, when Record starts another, or when its
// Summary or Detail closes.
import { settings } from "@/core/records/settings";
import { takes, type Take } from "@/core/records/takes";
import { pruneTakes } from "./deletion";
import { compacted, withoutSessions, withoutVideo } from "./pruning";
import { hasSessions, supersededSessions } from "./sessions";

/** The take whose Summary is open, or is waiting to open. */
export const takeInReview = () =>
  takes.all().find(({ stage }) => stage === "review");

/** Whether closing this take keeps its video. The setting applies only once. */
export const keepsVideo = (take: Take, keepVideos: boolean): boolean =>
  hasSessions(take) && (keepVideos || take.stage === "closed");

async function removeSuperseded(earlier: Take, recorded: Take): Promise<void> {
  const superseded = supersededSessions(earlier, recorded);
  if (superseded.length === 0) return;
  await pruneTakes(
    [earlier],
    (take) => withoutSessions(take, superseded),
    "save",
  );
}

/**
 * True once that is stored. A take with no session is deleted. Copies that were
 * shared stay until they expire, as another app may still be reading them. The
 * stage changes before anything is awaited, so Summary does not open again.
 */
export async function closeTake(id: string): Promise<boolean> {
  const take = takes.find(id);
  if (!take || (take.stage === "closed" && hasSessions(take))) return true;
  const { earlierId, ...rest } = take;
  const stored = await pruneTakes(
    [{ ...rest, stage: "closed" }],
    keepsVideo(take, settings.current().keepVideos) ? compacted : withoutVideo,
    "save",
  );
  const earlier = earlierId && takes.find(earlierId);
  if (stored && earlier) await removeSuperseded(earlier, take);
  return stored;
}
