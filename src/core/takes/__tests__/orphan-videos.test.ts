import { files } from "@/core/device/files";
import { localTimestamp } from "@/core/records/fields";
import { startTrack } from "@/core/records/overlay-track";
import { takes } from "@/core/records/takes";
import { launch } from "@/navigation/launch";
import { developpe } from "@/testing/dancer/timeline";
import { disk } from "@/testing/phone/fake-disk";
import { phone } from "@/testing/phone/fake-phone";
import { aTake } from "@/testing/records";
import {
  allSessions,
  storeTakes,
  storeVersion1,
  watchToasts,
} from "@/testing/storage";
import { dancerView, version1Best } from "@/testing/tracks";
import { fakeVideoBytes } from "@/testing/video-bytes";
import { deleteTake } from "../deletion";

const toasts = watchToasts();
const ENDED = new Date(2027, 0, 5, 18, 30, 20);
const FILES = ["thumbs/lost.6000.jpg", "videos/lost.mov", "videos/lost.track"];
const viewOf = (angleDeg) => ({ ...dancerView(developpe(90), 6), angleDeg });

let video;
beforeAll(async () => {
  video = await fakeVideoBytes({ seconds: 20, container: "mov" });
});

/** A take with two holds, whose record is gone. */
async function storeOrphan(bytes = video) {
  await files.write("thumbs/lost.6000.jpg", Uint8Array.of(1));
  await files.write("videos/lost.mov", bytes);
  disk.modifiedMs.set("/documents/data/videos/lost.mov", ENDED.getTime());
  const track = startTrack("videos/lost.track", 0);
  [104.6, 80].forEach((angleDeg, id) =>
    track.addHold({
      ...viewOf(angleDeg),
      id,
      timestampMs: 6000 * (id + 1),
      confidence: 0.8,
      direction: "back",
      isSplit: false,
      liftStartMs: 0,
      liftEndMs: null,
    }),
  );
  await track.close();
}

const RECOVERED = {
  takeId: "lost",
  startedAt: localTimestamp(new Date(2027, 0, 5, 18, 30)),
  durationSec: 20,
  mode: "back",
  bestAngleDeg: 104.6,
  bestAtSec: 6,
  confidence: expect.closeTo(0.8),
  thumbnailPath: "thumbs/lost.6000.jpg",
  videoPath: "videos/lost.mov",
};

test("a video without a record returns to History with its best, once", async () => {
  await storeOrphan();
  await launch();
  await launch();
  expect(allSessions()).toMatchObject([RECOVERED]);
  expect(takes.find("lost").holds).toMatchObject([
    { angleDeg: 104.6 },
    { angleDeg: 80 },
  ]);
  expect(disk.appPaths()).toEqual(FILES);
  expect(toasts()).toEqual([
    "A video that was missing from History is back: Jan 5, 2027. Check its mode.",
  ]);
});

test("a version 1 track names no direction, so the default mode is taken", async () => {
  storeVersion1("settings", { defaultMode: "front" });
  await storeOrphan();
  await files.write("videos/lost.track", version1Best(8400, viewOf(97.5)));
  await launch();
  expect(allSessions()).toMatchObject([
    { mode: "front", bestAngleDeg: 97.5, bestAtSec: 8.4 },
  ]);
});

test("one without a best waits on Summary, where it can be saved", async () => {
  await files.write("videos/lost.mov", video);
  await launch();
  await launch();
  expect(allSessions()).toEqual([]);
  expect(takes.all()).toMatchObject([
    { stage: "review", videoPath: "videos/lost.mov", durationSec: 20 },
  ]);
});

test("one that the parser cannot open is recovered too", async () => {
  await storeOrphan(video.subarray(0, 2000));
  await launch();
  expect(allSessions()).toMatchObject([
    { bestAngleDeg: 104.6, videoPath: "videos/lost.mov" },
  ]);
});

test.each([
  [
    "has no picture",
    () => files.write("videos/lost.mov", video.subarray(0, 40)),
  ],
  ["has a tombstone", () => storeTakes(aTake({ id: "lost", holds: [] }))],
])("one that %s is removed with all its files", async (_, spoil) => {
  await storeOrphan();
  await spoil();
  await launch();
  expect([allSessions(), takes.all(), toasts()]).toEqual([[], [], []]);
  expect([...disk.appPaths(), ...disk.values.keys()]).toEqual([]);
});

test("one whose session was kept without it is removed", async () => {
  storeTakes(aTake({ id: "lost", holds: [{ atSec: 6 }] }));
  await storeOrphan();
  await launch();
  expect(disk.appPaths()).toEqual(["thumbs/lost.6000.jpg"]);
});

test("one whose record is damaged is recovered, and that record is set aside", async () => {
  const damaged = aTake({ id: "lost", note: "Exam day", stage: "?" });
  storeTakes(damaged);
  await storeOrphan();
  await launch();
  await launch();
  expect(allSessions()).toMatchObject([RECOVERED]);
  expect([...disk.values.values()].join()).toContain("Exam day");

  await deleteTake("lost");
  await launch();
  expect([allSessions(), disk.appPaths()]).toEqual([[], []]);
});

test("one whose record is of a later version is left for that version", async () => {
  const later = JSON.stringify({ version: 3, data: aTake({ id: "lost" }) });
  disk.values.set("take.lost", later);
  await storeOrphan();
  await launch();
  expect([disk.values.get("take.lost"), disk.appPaths()]).toEqual([
    later,
    FILES,
  ]);
});

test("one whose record failed to be read is left for that record", async () => {
  const record = aTake({ id: "lost", videoPath: "videos/lost.mov" });
  storeTakes(record);
  await storeOrphan();
  phone.faultAt = (step) =>
    step === "mmkv.getString take.lost" ? "fail" : undefined;
  await launch();
  expect([allSessions(), disk.appPaths()]).toEqual([[], FILES]);
  phone.revive();
  await launch();
  expect(takes.all()).toEqual([record]);
});

test("a kill or a failure at any step of the launch only delays the recovery", async () => {
  let steps = 0;
  await storeOrphan();
  phone.faultAt = () => void steps++;
  await launch();
  expect(steps).toBeGreaterThan(20);
  for (let faulty = 0; faulty < steps; faulty++) {
    for (const fault of ["kill", "fail"]) {
      phone.reset();
      await storeOrphan();
      let step = 0;
      phone.faultAt = () => (step++ === faulty ? fault : undefined);
      await launch().catch(() => {});
      phone.revive();
      await launch();
      expect(allSessions()).toMatchObject([RECOVERED]);
      expect(disk.appPaths()).toEqual(FILES);
    }
  }
});
