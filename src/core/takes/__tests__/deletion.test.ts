import { files } from "@/core/device/files";
import { eraseEverything } from "@/core/records/all-records";
import { drafts } from "@/core/records/drafts";
import { usingFilesOf } from "@/core/records/record-files";
import { sessions } from "@/core/records/sessions";
import { launch } from "@/navigation/launch";
import { disk } from "@/testing/phone/fake-disk";
import { phone } from "@/testing/phone/fake-phone";
import { aSession } from "@/testing/records";
import { storeVersion1, watchToasts } from "@/testing/storage";
import { fakeVideoBytes } from "@/testing/video-bytes";
import { deleteAllVideos, deleteSession, deleteVideo } from "../deletion";

const toasts = watchToasts();
const SHARED_AT = Date.now();
const filmed = (id) => aSession({ id, videoPath: `videos/${id}.mp4` });
const [a, b] = ["a", "b"].map(filmed);
const pictures = (id) => [`frames/${id}.jpg`, `thumbs/${id}.jpg`];
const sharedCopy = (id) => `share/${id}/${SHARED_AT}-x/clip.mp4`;
const filesOf = (id) => [
  ...pictures(id),
  `videos/${id}.mp4`,
  `videos/${id}.track`,
  `exports/${id}/clip.mp4`,
  sharedCopy(id),
];
const expectFiles = (...paths) =>
  expect(disk.appPaths()).toEqual(paths.flat().sort());

function failWrites(key) {
  phone.faultAt = (step) =>
    /^mmkv.(set|remove)/.test(step) && key.test(step) ? "fail" : undefined;
}

let video;

async function storeTwoSessions() {
  phone.reset();
  video ??= await fakeVideoBytes({ seconds: 2 });
  storeVersion1("sessions", [a, b]);
  for (const path of ["a", "b"].flatMap(filesOf)) {
    await files.write(path, video);
  }
  await launch();
}

beforeEach(storeTwoSessions);

test("a session goes with its draft and all its files", async () => {
  await drafts.put({ ...a, stage: "review", earlierId: null });
  expect(await deleteSession(a)).toBe(true);
  expectFiles(filesOf("b"));
  await launch();
  expect([sessions.all(), drafts.all(), toasts()]).toEqual([[b], [], []]);
  expect([...disk.values.keys()]).toEqual(["sessions"]);
});

test("a video goes alone, and its shared copy too unless that is to be kept", async () => {
  await deleteVideo(a);
  await deleteVideo(b, { keepSharedCopies: true });
  await launch();
  expect(sessions.all()).toEqual(
    [a, b].map((s) => ({ ...s, videoPath: null })),
  );
  expectFiles(pictures("a"), pictures("b"), sharedCopy("b"));
});

test("all videos go, also one without a record, but not a take that is not in History", async () => {
  await drafts.put({ ...filmed("c"), stage: "recording", earlierId: null });
  for (const id of ["c", "d"]) await files.write(`videos/${id}.mp4`, video);
  expect(await deleteAllVideos()).toBe(true);
  expect(sessions.all()).toEqual(
    [a, b].map((s) => ({ ...s, videoPath: null })),
  );
  expectFiles(pictures("a"), pictures("b"), "videos/c.mp4");
});

test.each([
  [deleteSession, [b]],
  [deleteVideo, [{ ...a, videoPath: null }, b]],
])(
  "%p holds after a kill at the moment that it shows",
  async (remove, left) => {
    const stop = sessions.useAll.subscribe(() => (phone.dead = true));
    await remove(a);
    stop();
    phone.revive();
    await launch();
    expect(sessions.all()).toEqual(left);
    expect(disk.appPaths()).not.toContain("videos/a.mp4");
  },
);

test("a video stays until a save of it has ended", async () => {
  let endSave;
  void usingFilesOf("a", () => new Promise((end) => (endSave = end)));
  const deleting = deleteSession(a);
  await new Promise((resolve) => setTimeout(resolve, 20));
  expect(sessions.all()).toEqual([b]);
  expect(disk.appPaths()).toContain("videos/a.mp4");
  endSave();
  await deleting;
  expectFiles(filesOf("b"));
});

test("on a disk too full for any record, the video makes the room", async () => {
  phone.faultAt = (step) =>
    /mmkv.set/.test(step) && disk.appPaths().includes("videos/a.mp4")
      ? "fail"
      : undefined;
  expect(await deleteVideo(a)).toBe(true);
  await launch();
  expect([sessions.find("a").videoPath, toasts()]).toEqual([null, []]);
});

test("a note that a full disk refused is stored once a video has made room", async () => {
  phone.faultAt = (step) =>
    step === "mmkv.set sessions" && disk.appPaths().includes("videos/a.mp4")
      ? "fail"
      : undefined;
  expect(await sessions.put({ ...b, note: "Left leg" })).toBe(false);
  await deleteVideo(a);
  await launch();
  expect(sessions.find("b").note).toBe("Left leg");
});

test("a deletion that was reported as failed is not made at the next launch", async () => {
  await deleteVideo(a);
  failWrites(/deletions/);
  expect(await deleteSession(a)).toBe(false);
  phone.revive();
  await launch();
  expect(sessions.all()).toHaveLength(2);
});

test.each([/sessions/, /takes/])(
  "a deletion stands for as many launches as %s cannot be written",
  async (list) => {
    await drafts.put({ ...a, stage: "review", earlierId: null });
    failWrites(list);
    expect(await deleteSession(a)).toBe(true);
    for (const mended of [false, false, true, true]) {
      expect([sessions.all(), drafts.all(), toasts()]).toEqual([[b], [], []]);
      if (mended) phone.revive();
      await launch();
    }
    expect([...disk.values.keys()]).toEqual(["sessions"]);
  },
);

test("deleting all videos does not bring back a session whose deletion is unfinished", async () => {
  phone.faultAt = (step) =>
    /mmkv.\w+ sessions|unlink.*videos/.test(step) ? "fail" : undefined;
  await deleteSession(a);
  await deleteAllVideos();
  phone.revive();
  await launch();
  expect(sessions.all()).toEqual([{ ...b, videoPath: null }]);
});

test("when no record can be written, the message says what is gone", async () => {
  await deleteVideo(b);
  failWrites(/./);
  expect([await deleteSession(a), await deleteSession(b)]).toEqual([
    false,
    false,
  ]);
  expect(sessions.all()).toHaveLength(2);
  expect(toasts()).toEqual([
    "The video is deleted, but History could not be updated. Try again.",
    "Could not delete it, so it is still here. Try again.",
  ]);
});

describe.each(["kill", "fail"])("with a %s at each step", (fault) => {
  /** Checks, after the next launch, with whether the deletion was reported done. */
  async function atEachStep(remove, check) {
    let steps = 0;
    phone.faultAt = () => void steps++;
    await remove();
    expect(steps).toBeGreaterThan(10);
    for (let faulty = 0; faulty < steps; faulty++) {
      await storeTwoSessions();
      let step = 0;
      phone.faultAt = () => (step++ === faulty ? fault : undefined);
      const done = await remove().catch(() => false);
      phone.revive();
      await launch();
      expect(drafts.all()).toEqual([]);
      check(done);
    }
  }
  const lasting = () => disk.appPaths().filter((path) => !/^share/.test(path));
  const lastingOf = (...ids) =>
    ids
      .flatMap(filesOf)
      .filter((path) => !/^share/.test(path))
      .sort();

  test("a session is whole or gone, and never comes back", () =>
    atEachStep(
      () => deleteSession(a),
      (done) => {
        const gone = done || !sessions.find("a");
        expect(sessions.all()).toEqual(gone ? [b] : [a, b]);
        expect(lasting()).toEqual(gone ? lastingOf("b") : lastingOf("a", "b"));
      },
    ));

  test("deleting all videos keeps every result", () =>
    atEachStep(deleteAllVideos, (done) => {
      const gone = done || !sessions.find("a").videoPath;
      expect(sessions.all().map((each) => each.bestAngleDeg)).toEqual([
        92.5, 92.5,
      ]);
      expect(lasting()).toEqual(
        expect.arrayContaining(["a", "b"].flatMap(pictures)),
      );
      expect(lasting().filter((path) => /^videos/.test(path))).toHaveLength(
        gone ? 0 : 4,
      );
    }));

  test("no video of erased data is recovered", () =>
    atEachStep(eraseEverything, () =>
      expect([[], [a, b]]).toContainEqual(sessions.all()),
    ));
});
