// Random practices, checked against what the app promises a dancer. Each hold has
// an angle of its own, by which it is followed.
import fc from "fast-check";
import { settings } from "@/core/records/settings";
import { takes } from "@/core/records/takes";
import { closeTake, takeInReview } from "@/core/takes/close-take";
import { deleteSession, deleteTake } from "@/core/takes/deletion";
import { changeHolds } from "@/core/takes/edits";
import { kindName } from "@/core/takes/kind-name";
import { HOLD_KINDS } from "@/core/takes/sessions";
import {
  pause,
  startController,
} from "@/features/measure/__tests__/controller-driver";
import { disk } from "@/testing/phone/fake-disk";
import { phone } from "@/testing/phone/fake-phone";
import { hurryZeroTimers, skipTime } from "@/testing/phone/skip-time";
import { allSessions } from "@/testing/storage";
import { launch } from "../launch";

jest.mock("@/core/overlay/paint-skia", () => ({ prepareSkiaPainter() {} }));
jest.mock("@/core/overlay/best-picture", () => ({
  drawThumbnail: (picture) => picture,
  packBestFrame: (picture) => picture,
}));

beforeAll(hurryZeroTimers);

const counted = () =>
  takes
    .all()
    .flatMap((take) =>
      take.holds
        .filter((hold) => !hold.struck)
        .map((hold) => ({ ...hold, takeId: take.id })),
    );

const pick = (list, index) => list[index % list.length];
const alike = (a, b) => a.mode === b.mode && a.split === b.split;
const together = (a, b) => a.takeId === b.takeId && alike(a, b);

/** Each may give a test for the holds that she has just asked to remove. */
function practice() {
  let app = startController();
  let lifts = 0;
  const isRecording = () => app.state().phase.kind === "recording";

  async function stop() {
    skipTime(2000);
    await (isRecording() ? app.stop() : app.leave());
  }

  async function closeSummary() {
    const take = takeInReview();
    if (take) {
      await closeTake(take.id);
      const rowsOf = (id) =>
        allSessions().filter(({ takeId }) => takeId === id);
      const isBeaten = (row) =>
        rowsOf(take.id).some(
          (best) => alike(best, row) && best.bestAngleDeg > row.bestAngleDeg,
        );
      expect(rowsOf(take.earlierId).filter(isBeaten)).toEqual([]);
    }
    app.arrive();
  }

  return {
    stop,
    closeSummary,

    async lift({ degrees, mode, recognised, split }) {
      await closeSummary();
      const angleDeg = degrees + ++lifts / 10;
      const chip = app.state().mode;
      const direction = recognised && !(split && mode === "back") ? mode : null;
      await app.hold(angleDeg, direction, split);

      const hold = counted().find(
        (each) => Math.abs(each.angleDeg - angleDeg) < 0.01,
      );
      if (split) {
        const isStraddle = (direction ?? chip) === "side";
        expect(kindName(hold)).toBe(isStraddle ? "Straddle" : "Front split");
      } else expect(hold).toMatchObject({ mode: direction ?? chip, split });
    },

    /** Enough of one kind for the lowest to be at risk when the take closes. */
    async exercise(how) {
      for (let count = 0; count < 4; count++) await this.lift(how);
    },

    async chip({ mode }) {
      await closeSummary();
      const before = counted();
      await app.choose(mode);
      expect(counted()).toEqual(before);
    },

    async record(how) {
      await closeSummary();
      await app.record();
      if (how.index % 4 > 0) await this.lift(how);
    },

    async resetBest() {
      await closeSummary();
      const { takeId, mode } = app.state();
      await app.controller.resetBest();
      return (hold) => hold.takeId === takeId && hold.mode === mode;
    },

    async correct({ index, undo }) {
      await stop();
      const hold = pick(counted(), index);
      if (!hold) return;
      const before = allSessions();
      const change = pick(
        [...HOLD_KINDS, { struck: true }, { struck: true }],
        index,
      );
      await changeHolds(hold.takeId, [hold.id], change);
      if (!undo) {
        // She leaves Detail. Summary stays open.
        if (takeInReview()?.id !== hold.takeId) await closeTake(hold.takeId);
        return ({ id }) => id === hold.id && change.struck;
      }
      const { mode, split, struck } = hold;
      await changeHolds(hold.takeId, [hold.id], { mode, split, struck });
      expect(allSessions()).toEqual(before);
    },

    async deleteSession({ index }) {
      await stop();
      await closeSummary();
      const session = pick(allSessions(), index);
      if (!session) return;
      const others = allSessions().filter(({ id }) => id !== session.id);
      await deleteSession(session.takeId, session);
      expect(allSessions()).toEqual(others);
      return (hold) => together(hold, session);
    },

    async discard() {
      await stop();
      const id = takeInReview()?.id;
      if (!id) return;
      const others = allSessions().filter(({ takeId }) => takeId !== id);
      await deleteTake(id);
      expect(allSessions()).toEqual(others);
      expect(disk.appPaths().join()).not.toContain(id);
      return ({ takeId }) => takeId === id;
    },

    async kill() {
      phone.dead = true;
      await stop();
      phone.revive();
      await launch();
      app = startController();
    },
  };
}

function expectNoHoldLost(before, wasRemoved, filmed) {
  const left = counted();
  for (const gone of before) {
    if (left.some(({ id }) => id === gone.id) || wasRemoved?.(gone)) continue;
    const higher = before.filter(
      (hold) => together(hold, gone) && hold.angleDeg > gone.angleDeg,
    );
    const savesSpace =
      higher.length >= 3 && !takes.find(gone.takeId)?.videoPath;
    const matchedOnVideo =
      !filmed.has(gone.takeId) &&
      before.some(
        (hold) =>
          filmed.get(hold.takeId) === gone.takeId &&
          alike(hold, gone) &&
          hold.angleDeg > gone.angleDeg - 3.01,
      );
    expect({ gone, excused: savesSpace || matchedOnVideo }).toMatchObject({
      excused: true,
    });
  }
}

function expectHistoryShowsEachBest() {
  const [holds, rows, paths] = [counted(), allSessions(), disk.appPaths()];
  function hasRow(hold) {
    const own = rows.filter((row) => together(row, hold));
    return own.length === 1 && own[0].bestAngleDeg >= hold.angleDeg;
  }
  const wasDanced = (row) =>
    holds.some(
      (hold) => together(row, hold) && hold.angleDeg === row.bestAngleDeg,
    );
  expect({
    unlisted: holds.filter((hold) => !hasRow(hold)),
    unpictured: holds.filter((hold) => !paths.includes(hold.thumbnailPath)),
    invented: rows.filter((row) => !wasDanced(row)),
  }).toEqual({ unlisted: [], unpictured: [], invented: [] });
}

function expectVideosLiveWithTheirSessions(stopped, keepVideos) {
  for (const id of stopped) {
    const rows = allSessions().filter(({ takeId }) => takeId === id);
    const lives = takeInReview()?.id === id || (keepVideos && rows.length > 0);
    const path = `videos/${id}.mov`;
    expect(disk.appPaths().includes(path)).toBe(lives);
    for (const row of rows) expect(row.videoPath).toBe(lives ? path : null);
  }
}

const step = fc.record({
  action: fc.constantFrom(
    ...Array(5).fill("lift"),
    ...Array(3).fill("record"),
    ...["exercise", "stop", "closeSummary", "chip", "resetBest", "kill"],
    ...["correct", "correct", "deleteSession", "deleteSession", "discard"],
  ),
  degrees: fc.constantFrom(60, 100, 105, 170),
  mode: fc.constantFrom("side", "side", "side", "front", "back"),
  recognised: fc.boolean(),
  split: fc.constantFrom(false, false, false, true),
  index: fc.nat(1000),
  undo: fc.boolean(),
});

test("no practice loses a hold, a correction can be undone, and a video lives as long as its last session", async () => {
  const steps = fc.array(step, { minLength: 15, maxLength: 40 });
  await fc.assert(
    fc.asyncProperty(
      steps,
      fc.constantFrom(true, true, false),
      async (plan, keepVideos) => {
        phone.reset();
        await launch();
        settings.change({ keepVideos });
        const actions = practice();
        /** Each recorded take, with the take that came just before Record. */
        const filmed = new Map();
        /** The holds that have gone, and must not return. */
        const gone = new Set();

        for (const { action, ...how } of [
          ...plan,
          { action: "stop" },
          { action: "kill" },
        ]) {
          const before = counted();
          const open = () => takes.all().find(({ stage }) => stage === "open");
          const earlier = open();
          const wasRemoved = await actions[action](how);
          await pause();
          if (open()?.videoPath && !filmed.has(open().id))
            filmed.set(open().id, earlier?.id);
          const stopped = [...filmed.keys()].filter((id) => id !== open()?.id);

          expectNoHoldLost(before, wasRemoved, filmed);
          expect(
            counted().filter((hold) => wasRemoved?.(hold) || gone.has(hold.id)),
          ).toEqual([]);
          const left = new Set(counted().map(({ id }) => id));
          for (const { id } of before) if (!left.has(id)) gone.add(id);
          expectHistoryShowsEachBest();
          expectVideosLiveWithTheirSessions(stopped, keepVideos);
        }
      },
    ),
    { numRuns: 40 },
  );
}, 180_000);
