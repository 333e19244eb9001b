import fc from "fast-check";
import { files } from "@/core/device/files";
import { setVerifyingHold } from "@/core/device/pose-feed/status";
import { until } from "@/core/device/waiting";
import { MODES } from "@/core/pose/live-sample";
import { drafts } from "@/core/records/drafts";
import { sessions } from "@/core/records/sessions";
import { settings } from "@/core/records/settings";
import { picturesOf } from "@/core/sessions/best-pictures";
import { changeMode } from "@/core/sessions/lookup";
import { acceptOffer, dismissOffer } from "@/core/sessions/offers";
import {
  closeReview,
  discardReview,
  draftInReview,
} from "@/core/sessions/review";
import { launch } from "@/navigation/launch";
import { disk } from "@/testing/phone/fake-disk";
import { fakeCamera } from "@/testing/phone/fake-camera";
import { phone } from "@/testing/phone/fake-phone";
import { aHold, pause, startController } from "./controller-driver";

jest.mock("@/core/overlay/best-picture", () => ({
  drawThumbnail: (picture) => picture,
  packBestFrame: (picture) => picture,
}));

const history = () =>
  sessions
    .all()
    .map(({ mode, bestAngleDeg }) => `${mode} ${bestAngleDeg}`)
    .sort();

const openOffers = () =>
  drafts.all().filter(({ suggestedMode }) => suggestedMode);

/** Each session has the pictures of its own hold, and nothing else is left. */
async function expectTidy() {
  for (const session of sessions.all()) {
    for (const path of picturesOf(session)) {
      expect([...(await files.read(path))]).toEqual([session.bestAngleDeg]);
    }
  }
  const pictures = disk.appPaths().filter((path) => path.endsWith(".jpg"));
  expect(pictures).toHaveLength(2 * sessions.all().length);
  expect(drafts.all()).toEqual([]);
}

describe("one practice", () => {
  let app;
  async function restart() {
    phone.reset();
    await launch();
    app = startController();
  }
  beforeEach(restart);

  /** Repeats `action` with a kill one step later each time, and checks after a relaunch. */
  async function withKillAtEachStep(prepare, action, check) {
    for (let killAt = 0, killed = true; killed; killAt++) {
      await restart();
      const id = await prepare();
      let step = 0;
      phone.faultAt = () => (step++ === killAt ? "kill" : undefined);
      await action(id);
      killed = phone.dead;
      expect(killed || killAt > 0).toBe(true);
      phone.revive();
      await launch();
      await check(id);
    }
  }

  async function take(...holds) {
    await app.record();
    for (const hold of holds) await app.hold(...hold);
    await app.stop();
    return draftInReview().id;
  }

  test("a hold whose direction is recognised late leaves the mode's best alone", async () => {
    await app.hold(90, "side");
    const hold = aHold(100);
    await app.report(hold);
    await app.report({ ...hold, angleDeg: 105, direction: "back" });
    await app.choose("back");
    await app.leave();
    expect(history()).toEqual(["back 105", "side 90"]);
    await expectTidy();
  });

  test("a dismissed offer is not made again when its lift ends", async () => {
    await app.hold(90);
    const hold = aHold(105, "back");
    await app.report(hold);
    app.controller.dismissOffer(openOffers()[0].id);
    await app.report({ ...hold, liftEndMs: hold.timestampMs + 1000 });
    expect(openOffers()).toEqual([]);
    await app.leave();
    expect(history()).toEqual(["side 105"]);
    await expectTidy();
  });

  test("of two arabesques, only the higher is offered", async () => {
    await app.hold(86, "back");
    await app.hold(87, "back");
    expect(openOffers()).toMatchObject([{ bestAngleDeg: 87 }]);
  });

  test("the video goes with the chip's best, and the other directions are kept", async () => {
    const id = await take([90, "side"], [115, "front"], [70, "back"]);
    await acceptOffer(openOffers()[0].id);
    await closeReview(id);
    expect(sessions.find(id)).toMatchObject({ bestAngleDeg: 90 });
    expect(history()).toEqual(["front 115", "side 70", "side 90"]);
    expect(sessions.all().filter((s) => s.suggestedMode)).toMatchObject([
      { bestAngleDeg: 70, suggestedMode: "back", videoPath: null },
    ]);
    await expectTidy();
  });

  test.each([
    [105, "side 105"],
    [70, "side 90"],
  ])("%s° kept in Side on Summary gives one session, %s", async (deg, kept) => {
    const id = await take([90, "side"], [deg, "back"]);
    await dismissOffer(openOffers()[0].id);
    await closeReview(id);
    expect(history()).toEqual([kept]);
    expect(sessions.find(id).videoPath).not.toBeNull();
    await expectTidy();
  });

  test("Done straight after an answer on Summary files that hold once", async () => {
    for (let turns = 0; turns < 60; turns += 3) {
      await restart();
      const id = await take([90, "side"], [105, "back"]);
      const answer = dismissOffer(openOffers()[0].id);
      for (let turn = 0; turn < turns; turn++) await Promise.resolve();
      await Promise.all([answer, closeReview(id)]);
      expect(history()).toEqual(["side 105"]);
      await expectTidy();
    }
  });

  test("a kill while a higher hold is kept on Summary loses neither it nor its pictures", async () => {
    await withKillAtEachStep(
      () => take([90, "side"], [105, "back"]),
      () => dismissOffer(openOffers()[0].id),
      async (id) => {
        for (const offer of openOffers()) await dismissOffer(offer.id);
        await closeReview(id);
        expect([history(), drafts.all()]).toEqual([["side 105"], []]);
        for (const path of picturesOf(sessions.find(id))) {
          expect([...(await files.read(path))]).toEqual([105]);
        }
      },
    );
  });

  test("with Keep videos off, a kill while Summary closes keeps no video", async () => {
    await withKillAtEachStep(
      () => {
        settings.change({ keepVideos: false });
        return take([90, "side"]);
      },
      closeReview,
      async (id) => {
        await closeReview(id);
        expect(sessions.all()).toMatchObject([
          { bestAngleDeg: 90, videoPath: null },
        ]);
        expect(await files.list("videos")).toEqual([]);
      },
    );
  });

  test("a merged best from before Record stands when the take changes mode", async () => {
    await app.hold(100);
    const id = await take([105]);
    expect(history()).toEqual(["side 105"]);
    await changeMode(id, "back");
    await closeReview(id);
    expect(history()).toEqual(["back 105", "side 100"]);
    await expectTidy();
  });

  test("discarding a take keeps the best from before Record", async () => {
    await app.hold(100);
    const id = await take([101], [80, "back"]);
    expect(await discardReview(id)).toBe(true);
    expect(history()).toEqual(["side 100"]);
    await expectTidy();
  });

  test("a double tap on Record neither ends the take nor starts another", async () => {
    app.controller.record();
    app.controller.stop();
    await app.record();
    app.controller.stop();
    await pause();
    expect(app.state().phase.kind).toBe("recording");
    expect(drafts.all()).toHaveLength(1);
    await app.leave();
  });

  test("a session without a video is dated from its hold, not from the tab's opening", async () => {
    const tomorrow = Date.now() + 24 * 3600_000;
    jest.useFakeTimers({ now: tomorrow, advanceTimers: true });
    await app.hold(90).finally(() => jest.useRealTimers());
    await app.leave();
    const startedMs = Date.parse(sessions.all()[0].startedAt);
    expect(Math.abs(startedMs - tomorrow)).toBeLessThan(60_000);
  });

  test("a take that lost its video does not count the wait for a hold's check", async () => {
    await app.record();
    await app.hold(90);
    setVerifyingHold(true);
    fakeCamera.recording.end("diskFull");
    await until(
      app.controller.store,
      ({ phase }) => phase.kind === "stopping" || null,
      5000,
    );
    const later = performance.now() + 600_000;
    const { now } = performance;
    performance.now = () => later;
    setVerifyingHold(false);
    await app.stop().finally(() => (performance.now = now));
    expect(sessions.all()).toMatchObject([{ videoPath: null }]);
    expect(sessions.all()[0].durationSec).toBeLessThan(60);
  });

  test("a change of the system clock does not move a take's best", async () => {
    fakeCamera.videoSeconds = 20;
    await app.record();
    const { zeroMs } = app.state().phase.recording;
    const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 36e5);
    await app.report({ ...aHold(90), timestampMs: zeroMs + 1500 });
    await app.stop();
    clock.mockRestore();
    expect(sessions.all()).toMatchObject([{ bestAtSec: 1.5, durationSec: 20 }]);
  });
});

test("a first-release take and the best from before it are recovered", async () => {
  const draft = (id, bestAngleDeg, rest) => ({
    id,
    startedAt: "2027-01-07T09:00:00Z",
    durationSec: 4,
    mode: "side",
    bestAngleDeg,
    bestAtSec: 3,
    thumbnailPath: `thumbs/${id}.jpg`,
    videoPath: null,
    note: "",
    confidence: 0.9,
    savedVersions: [],
    stage: "pending",
    earlierId: null,
    ...rest,
  });
  const data = [
    draft("alone", 60),
    draft("earlier", 102),
    draft("take", 100, {
      stage: "recording",
      videoPath: "videos/take.mp4",
      earlierId: "earlier",
    }),
  ];
  disk.values.set("takes", JSON.stringify({ version: 1, data }));
  await launch();
  await closeReview(draftInReview().id);
  expect([history(), drafts.all()]).toEqual([["side 100", "side 60"], []]);
});

/** The sessions that History must get, by the rules as the manual gives them. */
function referenceModel() {
  const model = { chip: "side", open: [], earlier: null, owed: [], merged: [] };
  const bestsOf = (holds) =>
    holds.filter(
      (a) =>
        !holds.some(
          (b) => b.mode === a.mode && b.offered === a.offered && b.deg > a.deg,
        ),
    );
  function save(which) {
    model.owed.push(...bestsOf(model.open.filter(which)));
    model.open = model.open.filter((hold) => !which(hold));
  }
  const saveOtherModes = () =>
    model.earlier || save((hold) => !hold.offered && hold.mode !== model.chip);

  return Object.assign(model, {
    hold(deg, direction) {
      const { chip, open } = model;
      const mode = direction ?? chip;
      const chosen = open.some((hold) => hold.mode === mode && !hold.offered);
      open.push({ deg, mode, chip, offered: mode !== chip && !chosen });
    },
    choose(mode) {
      model.chip = mode;
      for (const hold of model.open) hold.offered &&= hold.mode !== mode;
      saveOtherModes();
    },
    dismiss(deg) {
      const kept = model.open.find((hold) => hold.deg === deg);
      model.open = model.open.filter((h) => !h.offered || h.mode !== kept.mode);
      model.open.push({ ...kept, mode: kept.chip, offered: false });
      saveOtherModes();
    },
    end() {
      for (const hold of bestsOf(model.earlier ?? [])) {
        const near = model.open.some(
          ({ mode, deg }) => mode === hold.mode && hold.deg - deg <= 3,
        );
        (near ? model.merged : model.owed).push(hold);
      }
      model.earlier = null;
      save(() => true);
    },
  });
}

const mode = fc.constantFrom(...MODES);
const action = fc.oneof(
  {
    weight: 8,
    arbitrary: fc.record({
      does: fc.constant("hold"),
      deg: fc.integer({ min: 80, max: 110 }),
      direction: fc.option(mode, { freq: 3 }),
    }),
  },
  { weight: 2, arbitrary: fc.record({ does: fc.constant("chip"), mode }) },
  {
    weight: 8,
    arbitrary: fc.record({
      does: fc.constantFrom(
        ...["accept", "dismiss", "reset", "shutter", "shutter", "tab", "kill"],
      ),
      acceptsOnSummary: fc.boolean(),
    }),
  },
);

async function practise(actions) {
  phone.reset();
  await launch();
  let app = startController();
  const model = referenceModel();
  const danced = new Set();

  async function goThroughSummary(accepts) {
    model.end();
    await app.leave();
    const take = draftInReview();
    if (accepts) for (const { id } of openOffers()) await acceptOffer(id);
    if (take) await closeReview(take.id);
    app.arrive();
  }

  for (const { does, ...step } of [...actions, { does: "tab" }]) {
    const { group } = app.state().phase;
    const offer = group.drafts.findLast(({ suggestedMode }) => suggestedMode);
    const inTake = model.earlier !== null;
    if (does === "hold" && !danced.has(step.deg)) {
      danced.add(step.deg);
      model.hold(step.deg, step.direction);
      await app.hold(step.deg, step.direction);
    } else if ((does === "chip" && !inTake) || (does === "accept" && offer)) {
      const chosen = step.mode ?? offer.suggestedMode;
      model.choose(chosen);
      await app.choose(chosen);
    } else if (does === "dismiss" && offer) {
      model.dismiss(offer.bestAngleDeg);
      app.controller.dismissOffer(offer.id);
      await pause();
    } else if (does === "reset") {
      if (!inTake) model.open = [];
      app.controller.resetBest();
      await pause();
    } else if (does === "shutter" && !inTake) {
      Object.assign(model, { earlier: model.open, open: [] });
      await app.record();
    } else if (does === "shutter" || does === "tab") {
      if (does === "shutter") app.controller.stop();
      await goThroughSummary(step.acceptsOnSummary);
    } else if (does === "kill") {
      phone.dead = true;
      await app.leave();
      phone.revive();
      await launch();
      app = startController();
      model.chip = "side";
      await goThroughSummary(step.acceptsOnSummary);
    }
  }

  for (const { id } of sessions.all()) await acceptOffer(id);
  const named = (holds) => holds.map(({ mode, deg }) => `${mode} ${deg}`);
  const unmerged = history().filter((s) => !named(model.merged).includes(s));
  expect(unmerged).toEqual(named(model.owed).sort());
  expect(new Set(history()).size).toBe(history().length);
  await expectTidy();
}

test("whatever she does, every mode's best is in History exactly once", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(action, { minLength: 6, maxLength: 24, size: "max" }),
      practise,
    ),
    { numRuns: Number(process.env.PRACTICES ?? 80), seed: 11 },
  );
}, 600_000);
