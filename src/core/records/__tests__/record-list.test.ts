import fc from "fast-check";
import Toast from "react-native-toast-message";
import { files } from "@/core/device/files";
import { disk } from "@/testing/phone/fake-disk";
import { phone } from "@/testing/phone/fake-phone";
import { aSession } from "@/testing/records";
import {
  eraseEverything,
  openRecords,
  sweepSessionFiles,
  sweepUnsavedWork,
} from "../all-records";
import { sessions } from "../sessions";
import { settings } from "../settings";

const toasts = jest.spyOn(Toast, "show");
const lastToast = () => toasts.mock.lastCall[0].props.text;
const store = (key, data) =>
  disk.values.set(key, JSON.stringify({ version: 1, data }));
const failOnce = (step) => {
  phone.faultAt = (name) => {
    if (name !== step) return undefined;
    phone.revive();
    return "fail";
  };
};

test("sessions and settings are there after a restart", async () => {
  await openRecords();
  const session = aSession({ note: "턴아웃 🩰" });
  sessions.put(session);
  settings.change({ decimals: 0 });
  await openRecords();
  expect(sessions.all()).toEqual([session]);
  expect(settings.current()).toMatchObject({ decimals: 0, keepVideos: true });
  expect(disk.folders.get("/documents/data")).toBe(true);
});

test("one failed read and one save lose none of 200 sessions", async () => {
  store(
    "sessions",
    Array.from({ length: 200 }, () => aSession()),
  );
  failOnce("mmkv.getString sessions");
  await openRecords();
  expect(sessions.all()).toEqual([]);
  expect(lastToast()).toMatch(/could not be read/);
  sessions.put(aSession());
  await openRecords();
  expect(sessions.all()).toHaveLength(201);
});

test("a failed read of the settings does not reset them at the next change", async () => {
  store("settings", { keepVideos: false });
  failOnce("mmkv.getString settings");
  await openRecords();
  settings.change({ decimals: 0 });
  await openRecords();
  expect(settings.current()).toMatchObject({ keepVideos: false, decimals: 0 });
});

test("no stored text is ever written over, and no file is swept beside it", async () => {
  const later = JSON.stringify({ version: 2, data: [] });
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.string(), fc.json(), fc.constant(later)),
      async (text) => {
        phone.reset();
        disk.values.set("sessions", text);
        await openRecords();
        await files.write("thumbs/unread.jpg", Uint8Array.of(1));
        sessions.put(aSession());
        await openRecords();
        await Promise.all([sweepUnsavedWork(), sweepSessionFiles()]);
        expect([...disk.values.values()]).toContain(text);
        expect(sessions.all()).toHaveLength(1);
        expect(disk.appPaths()).toEqual(["thumbs/unread.jpg"]);
      },
    ),
    { numRuns: 40 },
  );
});

test("a damaged record is hidden and kept, and the others open", async () => {
  const [good, damaged] = [aSession(), aSession({ bestAngleDeg: "high" })];
  store("sessions", [good, damaged]);
  await openRecords();
  expect(sessions.all()).toEqual([good]);
  sessions.remove(good.id);
  expect(JSON.parse(disk.values.get("sessions")).data).toEqual([damaged]);
});

test("a failed write says so, and the next one makes up for it", async () => {
  await openRecords();
  failOnce("mmkv.set sessions");
  expect(sessions.put(aSession())).toBe(false);
  expect(lastToast()).toMatch(/Could not save/);
  expect(sessions.put(aSession())).toBe(true);
  await openRecords();
  expect(sessions.all()).toHaveLength(2);
});

test("the sweep takes strays only, and erasing takes everything", async () => {
  await openRecords();
  sessions.put(aSession({ id: "a", videoPath: "videos/a.mov" }));
  sessions.put(aSession({ id: "b" }));
  const kept = [
    "exports/a/x.mp4",
    "share/c/x.mp4",
    "thumbs/a.jpg",
    "thumbs/b.jpg",
    "videos/a.mov",
    "videos/a.track",
  ];
  const strays = [
    "exports/b/x.mp4",
    "photos/c.jpg",
    "scratch/x",
    "thumbs/c.jpg",
    "videos/b.mov",
  ];
  for (const path of [...kept, ...strays])
    await files.write(path, Uint8Array.of(1));
  await Promise.all([sweepUnsavedWork(), sweepSessionFiles()]);
  expect(disk.appPaths()).toEqual(kept);
  await eraseEverything();
  expect([disk.appPaths(), disk.values.size, sessions.all()]).toEqual([
    [],
    0,
    [],
  ]);
});
