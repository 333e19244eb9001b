// What Measure does to the take under way: it files holds, resets a best, and
// closes a take that was not recorded.
import type { StoreApi } from "zustand";
import { dismissNotice, notify } from "@/core/notices/notify";
import type { DetectedHold, Mode } from "@/core/pose/live-sample";
import { angleText } from "@/core/records/angle-text";
import { localTimestamp } from "@/core/records/fields";
import { newTake, takes } from "@/core/records/takes";
import { closeTake } from "@/core/takes/close-take";
import { changeHolds } from "@/core/takes/edits";
import { holdIdOf } from "@/core/takes/filing";
import { kindName } from "@/core/takes/kind-name";
import { sessionsOf, type Session } from "@/core/takes/sessions";
import { storeHold } from "@/core/takes/store-hold";
import type { MeasureState } from "@/features/measure/domain/measure-state";
import { i18n } from "@/i18n/i18n";

/** Stores a report of a hold. The newest hold moves the chip to its mode. */
export async function reportHold(
  store: StoreApi<MeasureState>,
  detected: DetectedHold,
  picture: Uint8Array,
): Promise<void> {
  const { takeId, mode: chip } = store.getState();
  if (!takes.find(takeId)) {
    // Without a video, a take begins with its first lift.
    const agoMs = Math.max(0, performance.now() - detected.liftStartMs);
    const startedAt = localTimestamp(new Date(Date.now() - agoMs));
    void takes.put(newTake(takeId, startedAt));
    store.setState({ zeroMs: detected.liftStartMs });
  }

  const id = holdIdOf(takeId, detected.id);
  const earlier = takes.find(takeId)?.holds.find((hold) => hold.id === id);
  const { zeroMs } = store.getState();
  const storing = storeHold(takeId, { detected, chip, zeroMs }, picture);
  const newest = takes.find(takeId)?.holds.at(-1);
  // A report that only repeats its mode must not undo a tap on a chip.
  if (newest?.id === id && newest.mode !== earlier?.mode) {
    store.setState({ latestHoldId: id, mode: newest.mode });
  }
  await storing;
}

const listBests = (sessions: readonly Session[]) =>
  sessions
    .map((session) =>
      i18n.t("measure:modeAndAngle", {
        mode: kindName(session),
        angle: angleText(session.bestAngleDeg),
      }),
    )
    .join(" · ");

/** Strikes out a mode's holds, and offers to bring them back. */
export async function strikeMode(takeId: string, mode: Mode): Promise<void> {
  const take = takes.find(takeId);
  const ids = take?.holds
    .filter((hold) => hold.mode === mode && !hold.struck)
    .map(({ id }) => id);
  if (!take || !ids?.length) return;
  const bests = sessionsOf(take).filter((best) => best.mode === mode);
  notify({
    tone: "info",
    text: i18n.t("measure:cleared", { bests: listBests(bests) }),
    action: {
      label: i18n.t("measure:undo"),
      run: () => void changeHolds(takeId, ids, { struck: false }),
    },
  });
  await changeHolds(takeId, ids, { struck: true });
}

/** Closes a take without a video, and says what History has gained. */
export async function saveTake(takeId: string): Promise<void> {
  const take = takes.find(takeId);
  if (!take) return;
  // Closing drops the holds that Undo would bring back.
  if (take.holds.some(({ struck }) => struck)) dismissNotice();
  const bests = listBests(sessionsOf(take));
  if ((await closeTake(takeId)) && bests) {
    notify({ tone: "good", text: i18n.t("measure:saved", { bests }) });
  }
}
