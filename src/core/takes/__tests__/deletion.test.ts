import { files } from "@/core/device/files";
import { eraseEverything } from "@/core/records/all-records";
import { usingFilesOf } from "@/core/records/record-files";
import { settings } from "@/core/records/settings";
import { takes } from "@/core/records/takes";
import { launch } from "@/navigation/launch";
import { disk } from "@/testing/phone/fake-disk";
import { phone } from "@/testing/phone/fake-phone";
import { aTake } from "@/testing/records";
import { historyRows, storeTakes, watchToasts } from "@/testing/storage";
import { fakeVideoBytes } from "@/testing/video-bytes";
import { closeTake, takeInReview } from "../close-take";
import {
  deleteAllVideos,
  deleteSession,
  deleteTake,
  deleteVideo,
} from "../deletion";
import { changeHolds, changeTake } from "../edits";

const toasts = watchToasts();
const SHARED_AT = Date.now();
const filmed = (id, holds) =>
  aTake({ id, videoPath: `videos/${id}.mp4`, holds });
const a = filmed("a", [{ angleDeg: 40 }, { angleDeg: 109, mode: "back" }]);
const b = filmed("b", [{ angleDeg: 120, mode: "front" }]);
const [degage, arabesque] = a.holds;
const ROWS = [
  "Side 40 with video",
  "Back 109 with video",
  "Front 120 with video",
];

const pictures = ({ holds }) => holds.map((hold) => hold.thumbnailPath);
const lasting = (take) => [
  ...pictures(take),
  take.videoPath,
  `videos/${take.id}.track`,
];
const sharedCopy = ({ id }) => `share/${id}/${SHARED_AT}-x/clip.mp4`;
const filesOf = (take) => [
  ...lasting(take),
  `exports/${take.id}/clip.mp4`,
  sharedCopy(take),
];
const expectFiles = (...paths) =>
  expect(disk.appPaths()).toEqual(paths.flat().sort());

function failSteps(pattern, isFailing = () => true) {
  phone.faultAt = (step) =>
    pattern.test(step) && isFailing() ? "fail" : undefined;
}

let video;

async function storeTwoTakes() {
  phone.reset();
  video ??= await fakeVideoBytes({ seconds: 2 });
  storeTakes(a, b);
  for (const path of [a, b].flatMap(filesOf)) await files.write(path, video);
  await launch();
}

beforeEach(storeTwoTakes);

test("a take's video stays with its other sessions, and goes with the last", async () => {
  expect(await deleteSession("a", degage)).toBe(true);
  expect(historyRows()).toEqual(ROWS.slice(1));
  expectFiles(lasting({ ...a, holds: [arabesque] }), filesOf(b));

  expect(await deleteSession("a", arabesque)).toBe(true);
  expectFiles(filesOf(b));
  expect([[...disk.values.keys()], toasts()]).toEqual([["take.b"], []]);
});

test("all videos go, also one without a record, but not one that is being recorded", async () => {
  await takes.put({ ...filmed("c", []), stage: "open" });
  for (const id of ["c", "d"]) await files.write(`videos/${id}.mp4`, video);
  expect(await deleteAllVideos()).toBe(true);
  expect(historyRows()).toEqual(["Side 40", "Back 109", "Front 120"]);
  expectFiles(pictures(a), pictures(b), "videos/c.mp4");
});

test("turning Keep session videos off drops a new take's video, and no older one", async () => {
  settings.change({ keepVideos: false });
  await changeTake("a", { stage: "review" });
  await closeTake("a");
  await closeTake("b");
  expect(historyRows()).toEqual(["Side 40", "Back 109", ROWS[2]]);
  expectFiles(pictures(a), sharedCopy(a), filesOf(b));
});

test("after a kill, a video whose last hold was struck out waits on Summary", async () => {
  await changeHolds("b", [b.holds[0].id], { struck: true });
  await launch();
  expect(takeInReview().id).toBe("b");
  expectFiles(filesOf(a), filesOf(b));
});

test("a video stays until a save of it has ended", async () => {
  let endSave;
  void usingFilesOf("a", () => new Promise((end) => (endSave = end)));
  const deleting = deleteTake("a");
  await new Promise((resolve) => setTimeout(resolve, 20));
  expect(disk.appPaths()).toContain("videos/a.mp4");
  endSave();
  await deleting;
  expectFiles(filesOf(b));
});

test("on a disk too full for any record, the video makes room, for a refused note too", async () => {
  failSteps(/mmkv.set/, () => disk.appPaths().includes("videos/a.mp4"));
  expect(await changeTake("b", { note: "Left leg" })).toBe(false);
  expect(await deleteTake("a")).toBe(true);
  await launch();
  expect(takes.all()).toEqual([{ ...b, note: "Left leg" }]);
});

test("when no record can be written, the message says what is gone, and no more goes later", async () => {
  failSteps(/mmkv.(set|remove)/);
  expect(await deleteSession("a", degage)).toBe(false);
  expect(await deleteTake("b")).toBe(false);
  expect(toasts()).toEqual([
    "Could not delete it, so it is still here. Try again.",
    "The video is deleted, but History could not be updated. Try again.",
  ]);
  expect(historyRows()).toEqual([ROWS[0], ROWS[1], "Front 120"]);
  phone.revive();
  await changeTake("a", { note: "Later" });
  await launch();
  expect(historyRows()).toEqual([ROWS[0], ROWS[1], "Front 120"]);
});

test.each([
  ["at once", () => {}],
  ["twice", deleteTake],
  ["after its video", deleteVideo],
])(
  "a take deleted %s does not return, however long its video cannot be removed",
  async (_, first) => {
    failSteps(/unlink.*videos/);
    await first("a");
    expect(await deleteTake("a")).toBe(true);
    for (const mended of [false, false, true]) {
      if (mended) phone.revive();
      await launch();
      expect([historyRows(), toasts()]).toEqual([[ROWS[2]], []]);
    }
    expectFiles(filesOf(b));
    expect([...disk.values.keys()]).toEqual(["take.b"]);
  },
);

test("a deletion that fails undoes nothing that she did meanwhile", async () => {
  let endSave;
  void usingFilesOf("a", () => new Promise((end) => (endSave = end)));
  failSteps(/mmkv.set/);
  const deleting = deleteAllVideos();
  await new Promise((resolve) => setTimeout(resolve, 20));
  await changeTake("b", { note: "Left leg" });
  endSave();
  expect(await deleting).toBe(false);
  expect(takes.find("b").note).toBe("Left leg");
});

test("a take without a hold, discarded on a full disk, leaves no Summary to open", async () => {
  await changeTake("a", { stage: "review", holds: [] });
  failSteps(/mmkv.set/);
  await deleteTake("a");
  phone.revive();
  await changeTake("b", {});
  await launch();
  expect(takes.all()).toEqual([b]);
});

test("Delete all data works on a disk that pictures have filled", async () => {
  failSteps(/mmkv.(set|remove)/, () => disk.appPaths().length > 0);
  await eraseEverything();
  expect([...disk.appPaths(), ...disk.values]).toEqual([]);
});

test("an unfinished Delete all data never takes what she danced afterwards", async () => {
  phone.faultAt = (step) => (/unlink/.test(step) ? "kill" : undefined);
  await eraseEverything().catch(() => {});
  phone.revive();
  failSteps(/mmkv.getString/);
  await launch();
  phone.revive();
  await takes.put(aTake({ holds: [{ angleDeg: 77 }] }));
  await launch();
  expect(historyRows()).toContain("Side 77");
});

describe.each(["kill", "fail"])("with a %s at each step", (fault) => {
  /** Checks, after the next launch, with whether the deletion was reported done. */
  async function atEachStep(remove, check) {
    let steps = 0;
    phone.faultAt = () => void steps++;
    await remove();
    expect(steps).toBeGreaterThan(5);
    for (let faulty = 0; faulty < steps; faulty++) {
      await storeTwoTakes();
      let step = 0;
      phone.faultAt = () => (step++ === faulty ? fault : undefined);
      const done = await remove().catch(() => false);
      phone.revive();
      const shown = historyRows();
      await launch();
      if (fault === "fail") expect(historyRows()).toEqual(shown);
      check(done, faulty);
    }
  }

  function expectWhole() {
    expect(historyRows()).toEqual(ROWS);
    expect(disk.appPaths()).toEqual(
      expect.arrayContaining([a, b].flatMap(lasting)),
    );
  }

  test("a take is whole, or gone with every file and copy", () =>
    atEachStep(
      () => deleteTake("a"),
      (done) => {
        if (!done && takes.find("a")) return expectWhole();
        expect(takes.all()).toEqual([b]);
        expectFiles(filesOf(b));
      },
    ));

  test("a session is whole, or gone with its picture and its take's copies", () =>
    atEachStep(
      () => deleteSession("a", degage),
      (done) => {
        if (!done && historyRows().length === 3) return expectWhole();
        expect(historyRows()).toEqual(ROWS.slice(1));
        expectFiles(lasting({ ...a, holds: [arabesque] }), filesOf(b));
      },
    ));

  test("deleting all videos keeps every result, and no row offers a video that is gone", () =>
    atEachStep(deleteAllVideos, (done) => {
      expect(takes.all().map(({ holds }) => holds)).toEqual([a.holds, b.holds]);
      const offered = takes.all().flatMap((take) => take.videoPath ?? []);
      expect(
        disk.appPaths().filter((path) => /^videos.*mp4/.test(path)),
      ).toEqual(offered);
      if (done) expect(offered).toEqual([]);
    }));

  test("Delete all data is finished by the next launch, unless it reported a failure", () =>
    atEachStep(eraseEverything, (_, faulty) => {
      if (fault === "kill" && faulty > 0) {
        expect([...disk.appPaths(), ...disk.values]).toEqual([]);
      } else expect([[], [a, b]]).toContainEqual(takes.all());
    }));
});
