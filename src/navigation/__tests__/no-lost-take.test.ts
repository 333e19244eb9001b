import fc from "fast-check";
import { probeVideo } from "@/core/records/probe-video";
import { settings } from "@/core/records/settings";
import { takes } from "@/core/records/takes";
import { closeTake, takeInReview } from "@/core/takes/close-take";
import { deleteSession } from "@/core/takes/deletion";
import { saveToGallery } from "@/core/sharing/save-to-gallery";
import { shareFile } from "@/core/sharing/share";
import { startController } from "@/features/measure/__tests__/controller-driver";
import { disk } from "@/testing/phone/fake-disk";
import { fakeGallery } from "@/testing/phone/fake-gallery";
import { fakePermissions } from "@/testing/phone/fake-permissions";
import { phone, PHONE_MODELS } from "@/testing/phone/fake-phone";
import { hurryZeroTimers } from "@/testing/phone/skip-time";
import { allSessions } from "@/testing/storage";
import { launch } from "../launch";

const WARM_UP_DEG = 120;
const ARABESQUE_DEG = 80;

jest.mock("@/core/overlay/paint-skia", () => ({ prepareSkiaPainter() {} }));
jest.mock("@/core/overlay/best-picture", () => ({
  drawThumbnail: (picture) => picture,
  packBestFrame: (picture) => picture,
}));

beforeAll(hurryZeroTimers);

/** Measures, records, saves, shares, closes Summary and deletes, noting what she is owed. */
async function practise({ model, keepVideos, deletes }, owed) {
  const app = startController(model === "ios" ? "mov" : "mp4");
  const hold = async (...pose) => {
    const faultsBefore = owed.faults;
    await app.hold(...pose);
    // A best whose own write failed was reported as unsaved.
    return !phone.dead && owed.faults === faultsBefore;
  };

  owed.warmUp = await hold(WARM_UP_DEG);
  if (await app.record()) {
    for (const degrees of [60, 95])
      if (await hold(degrees)) owed.bestDeg = degrees;
    owed.arabesque = await hold(ARABESQUE_DEG, "back");
    await app.stop();
  }
  await app.leave();

  const take = takeInReview();
  if (!take) return;
  if (take.videoPath) {
    const file = {
      recordId: take.id,
      path: take.videoPath,
      takenAt: take.startedAt,
      nameParts: [],
    };
    owed.savedToGallery = (await saveToGallery(file)).kind === "saved";
    await shareFile(file);
  }
  if (!phone.dead && !keepVideos) owed.video = false;
  await closeTake(take.id);
  if (!deletes || phone.dead) return;
  Object.assign(owed, { video: owed.video && owed.arabesque, bestDeg: null });
  await deleteSession(take.id, { mode: "side", split: false });
  if (phone.dead) return;
  Object.assign(owed, { video: false, arabesque: false });
  await deleteSession(take.id, { mode: "back", split: false });
}

/** Runs it with `faults` (step number to fault), relaunches, and checks. Returns the steps taken. */
async function survive(plan, faults) {
  phone.reset();
  phone.become(plan.model);
  for (const name of ["WRITE_EXTERNAL_STORAGE", "PHOTO_LIBRARY_ADD_ONLY"]) {
    fakePermissions.status.set(name, "granted");
  }
  await launch();
  settings.change({ keepVideos: plan.keepVideos });

  const owed = {
    faults: 0,
    warmUp: false,
    arabesque: false,
    bestDeg: null,
    video: false,
    savedToGallery: false,
  };
  let steps = 0;
  phone.faultAt = (step) => {
    const fault = faults[steps++];
    if (fault) owed.faults++;
    else if (step === "recorder.close") owed.video = true;
    return fault;
  };
  await practise(plan, owed);
  const practiceSteps = steps;
  // The faults that are left strike during recovery.
  while (phone.dead) {
    phone.dead = false;
    await launch().catch(() => {});
  }
  phone.revive();
  await launch();

  const anglesIn = (mode) =>
    allSessions()
      .filter((session) => session.mode === mode)
      .map((session) => session.bestAngleDeg);
  if (owed.arabesque) expect(anglesIn("back")).toEqual([ARABESQUE_DEG]);
  const angles = anglesIn("side");
  const filmed = angles.filter((degrees) => degrees !== WARM_UP_DEG);
  expect(filmed.length).toBeLessThanOrEqual(1);
  expect(angles.length - filmed.length).toBeLessThanOrEqual(1);
  if (owed.warmUp) expect(angles).toContain(WARM_UP_DEG);
  if (owed.bestDeg) expect(filmed[0]).toBeGreaterThanOrEqual(owed.bestDeg);
  if (owed.video) {
    const { videoPath } = takes.all().find((kept) => kept.videoPath);
    expect((await probeVideo(videoPath)).kind).toBe("playable");
  }
  expect(fakeGallery.items.length).toBeLessThanOrEqual(1);
  if (owed.savedToGallery) expect(fakeGallery.items).toHaveLength(1);

  for (const { id } of takes.all()) await closeTake(id);
  const twoDaysOn = jest
    .spyOn(Date, "now")
    .mockReturnValue(Date.now() + 48 * 3600_000);
  await launch();
  twoDaysOn.mockRestore();
  const owned = allSessions().flatMap(({ takeId, videoPath }) => [
    ...takes
      .find(takeId)
      .holds.flatMap((hold) => [hold.thumbnailPath, hold.framePath]),
    ...(videoPath ? [videoPath, `videos/${takeId}.track`] : []),
  ]);
  expect(disk.appPaths().filter((path) => !owned.includes(path))).toEqual([]);
  expect(takes.all().filter(({ holds }) => holds.length === 0)).toEqual([]);
  return practiceSteps;
}

test.each([
  { model: "ios", keepVideos: true, deletes: true },
  { model: "android14", keepVideos: false, deletes: false },
])(
  "a failure or a kill at each single step loses nothing: %j",
  async (plan) => {
    const steps = await survive(plan, {});
    expect(steps).toBeGreaterThan(60);
    for (let step = 0; step < steps; step++) {
      for (const fault of ["fail", "kill"])
        await survive(plan, { [step]: fault });
    }
  },
  180_000,
);

test("nor do several, on any phone, also during recovery", async () => {
  const plans = fc.record({
    model: fc.constantFrom(...PHONE_MODELS),
    keepVideos: fc.boolean(),
    deletes: fc.boolean(),
  });
  // Each fault follows the one before closely, where they can compound.
  const bursts = fc.tuple(
    fc.nat(90),
    fc.array(
      fc.tuple(
        fc.integer({ min: 1, max: 12 }),
        fc.constantFrom("fail", "kill"),
      ),
      { minLength: 2, maxLength: 3 },
    ),
  );
  await fc.assert(
    fc.asyncProperty(plans, bursts, async (plan, [first, burst]) => {
      let step = first - 1;
      await survive(
        plan,
        Object.fromEntries(burst.map(([gap, fault]) => [(step += gap), fault])),
      );
    }),
    { numRuns: 150 },
  );
}, 180_000);
