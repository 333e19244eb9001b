import fc from "fast-check";
import { files } from "@/core/device/files";
import { openRecords } from "@/core/records/all-records";
import { takes } from "@/core/records/takes";
import { takeInReview } from "@/core/takes/close-take";
import { deleteTake } from "@/core/takes/deletion";
import { launch } from "@/navigation/launch";
import { disk } from "@/testing/phone/fake-disk";
import { phone } from "@/testing/phone/fake-phone";
import {
  allSessions,
  historyRows,
  storeVersion1,
  watchToasts,
} from "@/testing/storage";
import { aVersion1Session } from "@/testing/version-1";
import { fakeVideoBytes } from "@/testing/video-bytes";

const toasts = watchToasts();

const aDraft = (change) =>
  aVersion1Session({ stage: "pending", earlierId: null, ...change });

async function filmed(id, change = {}) {
  const videoPath = `videos/${id}.mp4`;
  await files.write(videoPath, await fakeVideoBytes());
  await files.write(`thumbs/${id}.jpg`, Uint8Array.of(1));
  return aVersion1Session({ id, videoPath, ...change });
}

test("a take that was being recorded opens on Summary with each of its holds", async () => {
  const holds = [
    { bestAngleDeg: 120, bestAtSec: 3 },
    { bestAngleDeg: 95, bestAtSec: 9, suggestedMode: "back" },
  ].map((hold) => aDraft({ groupId: "a", ...hold }));
  const take = await filmed("a", { stage: "recording", bestAngleDeg: 0 });
  storeVersion1("takes", [aDraft(take), ...holds]);
  await launch();
  expect(takeInReview().id).toBe("a");
  expect(historyRows()).toEqual(["Side 120 with video", "Back 95 with video"]);
});

test("a hold that was both a draft and a session is listed once", async () => {
  const hold = aDraft({ groupId: "group" });
  storeVersion1("takes", [hold, aDraft({ bestAngleDeg: 70 })]);
  storeVersion1("sessions", [hold]);
  await launch();
  expect(historyRows()).toEqual(["Side 92.5", "Side 70"]);
});

test("two unfiled holds that came equally far into their lifts both arrive", async () => {
  storeVersion1("takes", [
    aDraft({ groupId: "group", bestAtSec: 0.5 }),
    aDraft({
      groupId: "group",
      bestAtSec: 0.5,
      bestAngleDeg: 70,
      suggestedMode: "back",
    }),
  ]);
  await launch();
  expect(historyRows()).toEqual(["Side 92.5", "Back 70"]);
});

test("a beaten hold that a kill left beside its winner makes no session", async () => {
  const winner = aDraft({ groupId: "group" });
  const beaten = aDraft({ groupId: "group", bestAngleDeg: 70, bestAtSec: 2 });
  storeVersion1("takes", [beaten, winner]);
  storeVersion1("sessions", [winner]);
  await launch();
  expect(historyRows()).toEqual(["Side 92.5"]);
});

test("of unfiled holds in one mode, one makes a session, also of equals", async () => {
  const holds = [70, 95, 95].map((bestAngleDeg) =>
    aDraft({ groupId: "group", bestAngleDeg }),
  );
  storeVersion1("takes", holds);
  await launch();
  expect(historyRows()).toEqual(["Side 95"]);
});

test("an unanswered offer does not take the place of a session in History", async () => {
  const session = await filmed("a", { mode: "back" });
  storeVersion1("sessions", [session]);
  storeVersion1("takes", [
    aDraft({ ...session, stage: "review" }),
    aDraft({
      groupId: "a",
      bestAngleDeg: 120,
      bestAtSec: 2,
      suggestedMode: "back",
    }),
  ]);
  await launch();
  expect(historyRows()).toEqual(["Back 92.5 with video", "Side 120"]);
});

test("deletions that a kill cut short are finished, whenever the migration is killed too", async () => {
  for (let faulty = 0, reached = true; reached; faulty++) {
    phone.reset();
    const sessions = [await filmed("a"), await filmed("b", { mode: "back" })];
    await filmed("c");
    storeVersion1("sessions", sessions);
    storeVersion1("takes", [aDraft({ ...sessions[0], stage: "review" })]);
    storeVersion1("deletions", [
      { id: "a", scope: "session" },
      { id: "b", scope: "video" },
      { id: "c", scope: "session" },
    ]);
    let writes = 0;
    phone.faultAt = (step) =>
      /mmkv.(set|remove)/.test(step) && writes++ === faulty
        ? "kill"
        : undefined;
    await launch();
    reached = phone.dead;
    phone.revive();
    await launch();
    expect(historyRows()).toEqual(["Back 92.5"]);
    expect([...disk.appPaths(), ...disk.values.keys()]).toEqual([
      "thumbs/b.jpg",
      "take.b",
    ]);
  }
});

test("on a disk too full to migrate, History is whole, and deleting a take makes the room", async () => {
  storeVersion1("sessions", [
    await filmed("a"),
    await filmed("b", { mode: "back" }),
  ]);
  phone.faultAt = (step) =>
    /mmkv.set/.test(step) && disk.appPaths().includes("videos/a.mp4")
      ? "fail"
      : undefined;
  await launch();
  expect(historyRows()).toEqual([
    "Side 92.5 with video",
    "Back 92.5 with video",
  ]);
  expect(await deleteTake("a")).toBe(true);
  await launch();
  expect([historyRows(), toasts()]).toEqual([["Back 92.5 with video"], []]);
});

test("what 0.1.0 set aside comes back, but not over a newer copy", async () => {
  const [current, setAside] = [aVersion1Session(), aVersion1Session()];
  storeVersion1("sessions.unreadable.1799000000000", [
    { ...current, note: "older" },
    setAside,
  ]);
  storeVersion1("sessions", [current]);
  await openRecords();
  expect(allSessions()).toMatchObject([current, setAside]);
});

test("an invalid session is kept, with its picture, and warns once", async () => {
  const invalid = aVersion1Session({ bestAngleDeg: "high", note: "Exam day" });
  storeVersion1("sessions", [aVersion1Session(), invalid]);
  await files.write(invalid.thumbnailPath, Uint8Array.of(1));
  await launch();
  await launch();
  expect(historyRows()).toEqual(["Side 92.5"]);
  expect([...disk.values.values()].join()).toContain(JSON.stringify(invalid));
  expect(disk.appPaths()).toEqual([invalid.thumbnailPath]);
  expect(toasts()).toEqual([expect.stringMatching(/kept as it is/)]);
});

test("of a list that is cut off or has a hole, every whole session comes back", async () => {
  const notes = ['a } " { b', "\\", '{"id":"x"}', "🩰", ""];
  const all = notes.map((note) => aVersion1Session({ note }));
  const whole = JSON.stringify({ version: 1, data: all });
  const at = fc.integer({ min: whole.indexOf("[") + 1, max: whole.length - 1 });
  await fc.assert(
    fc.asyncProperty(at, fc.constantFrom(1, 30, 9999), async (from, length) => {
      phone.reset();
      const text = `${whole.slice(0, from)}\0${whole.slice(from + length)}`;
      const intact = all.filter((each) => text.includes(JSON.stringify(each)));
      disk.values.set("sessions", text);
      await openRecords();
      expect(allSessions()).toMatchObject(intact);

      await takes.apply({ remove: intact.map(({ id }) => id) });
      await openRecords();
      expect(allSessions()).toEqual([]);
      expect([...disk.values.values()].join()).toMatch(/\0|\\u0000/);
    }),
    { numRuns: 150 },
  );
});
