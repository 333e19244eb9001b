import fc from "fast-check";
import { files } from "@/core/device/files";
import { disk } from "@/testing/phone/fake-disk";
import { phone } from "@/testing/phone/fake-phone";
import { aTake } from "@/testing/records";
import { storeTakes, watchToasts } from "@/testing/storage";
import { eraseEverything, openRecords } from "../all-records";
import { settings } from "../settings";
import { expireExports, sweepTakeFiles, sweepUnsavedWork } from "../sweep";
import { takes } from "../takes";

const toasts = watchToasts();
const many = (length) => Array.from({ length }, () => aTake());

function failOnce(pattern) {
  phone.faultAt = (step) => {
    if (!pattern.test(step)) return undefined;
    phone.revive();
    return "fail";
  };
}

async function writeFiles(paths) {
  for (const path of paths) await files.write(path, Uint8Array.of(1));
}

async function sweep() {
  await sweepUnsavedWork();
  await sweepTakeFiles();
}

afterEach(() => jest.useRealTimers());

describe("writing", () => {
  test("takes and settings are there after a restart, oldest first", async () => {
    await openRecords();
    const take = aTake({ note: "턴아웃 🩰" });
    const older = aTake({ startedAt: "2027-01-06T19:00:00+10:00" });
    const stored = takes.put(take);
    expect(takes.all()).toEqual([take]);
    expect(await stored).toBe(true);
    await takes.put(older);
    settings.change({ decimals: 0 });
    await openRecords();
    expect(takes.all()).toEqual([older, take]);
    expect(settings.current()).toMatchObject({ decimals: 0, keepVideos: true });
  });

  test("a note that a full disk refused says so, and is stored once there is room", async () => {
    jest.useFakeTimers();
    await openRecords();
    phone.faultAt = (step) => (/mmkv.set/.test(step) ? "fail" : undefined);
    const saving = takes.put(aTake({ note: "Left leg" }));
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await saving).toBe(false);
    expect(toasts()).toEqual([expect.stringMatching(/^Could not save/)]);

    phone.revive();
    await jest.advanceTimersByTimeAsync(5000);
    expect([...disk.values.values()].join()).toContain("Left leg");
  });

  test("a failed removal says so, and the record stays, now and after a restart", async () => {
    const all = many(2);
    storeTakes(...all);
    await openRecords();
    failOnce(/mmkv.remove/);
    expect(await takes.remove(all[1].id)).toBe(false);
    expect(toasts()).toEqual([expect.stringMatching(/still here/)]);
    expect(takes.all()).toEqual(all);
    await openRecords();
    expect(takes.all()).toEqual(all);
  });

  test("any run of overlapping changes and failures leaves what it reported", async () => {
    const older = many(2);
    const ids = [...older.map(({ id }) => id), "new-1", "new-2"];
    const round = fc.record({
      edits: fc.uniqueArray(fc.tuple(fc.constantFrom(...ids), fc.boolean()), {
        selector: ([id]) => id,
      }),
      failures: fc.array(fc.boolean(), { maxLength: 4 }),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(round, { maxLength: 5 }), async (rounds) => {
        phone.reset();
        storeTakes(...older);
        await openRecords();
        const expected = new Map(older.map((each) => [each.id, each]));
        for (const [note, { edits, failures }] of Object.entries(rounds)) {
          const left = [...failures];
          phone.faultAt = (step) =>
            /^mmkv/.test(step) && left.shift() ? "fail" : undefined;
          await Promise.all(
            edits.map(async ([id, removes]) => {
              if (!removes) {
                expected.set(id, aTake({ id, note }));
                await takes.put(expected.get(id));
              } else if (await takes.remove(id)) expected.delete(id);
            }),
          );
        }
        phone.revive();
        await takes.apply({});
        await openRecords();
        for (const id of ids) expect(takes.find(id)).toEqual(expected.get(id));
      }),
      { numRuns: 100 },
    );
  });
});

describe("reading", () => {
  test("one failed read and one save lose none of 200 takes, no setting and no file", async () => {
    const all = many(200);
    const paths = [all[0].holds[0].thumbnailPath];
    storeTakes(...all);
    await openRecords();
    settings.change({ keepVideos: false });
    await writeFiles(paths);
    failOnce(/getString/);
    await openRecords();
    expect(takes.all()).toEqual([]);
    expect(toasts()).toEqual([expect.stringMatching(/open it again/)]);
    await takes.put(aTake());
    settings.change({ decimals: 0 });
    await sweep();
    expect(disk.appPaths()).toEqual(paths);
    await openRecords();
    expect(takes.all()).toHaveLength(201);
    expect(settings.current()).toMatchObject({
      keepVideos: false,
      decimals: 0,
    });
  });

  test("text that is not understood is never lost, and warns once", async () => {
    const later = JSON.stringify({ version: 3, data: aTake({ id: "a" }) });
    const texts = fc.oneof(fc.string(), fc.json(), fc.constant(later));
    const keys = fc.constantFrom(
      "take.a",
      "setting.decimals",
      "sessions",
      "settings",
    );
    await fc.assert(
      fc.asyncProperty(keys, texts, async (key, text) => {
        phone.reset();
        const warnings = toasts().length;
        disk.values.set(key, text);
        await openRecords();
        await openRecords();
        await takes.put(aTake({ id: "a" }));
        settings.change({ decimals: 0 });
        await openRecords();
        expect([...disk.values.values()]).toContain(text);
        expect(takes.all()).toHaveLength(1);
        expect(toasts()).toHaveLength(warnings + 1);
      }),
      { numRuns: 60 },
    );
  });

  test("an invalid record is hidden, and protects only its own files", async () => {
    const [good, invalid] = [aTake(), aTake({ holds: [{ angleDeg: "high" }] })];
    const { thumbnailPath } = invalid.holds[0];
    storeTakes(good, invalid);
    await writeFiles([thumbnailPath, "thumbs/stray.jpg"]);
    await openRecords();
    expect(takes.all()).toEqual([good]);
    await sweep();
    expect(disk.appPaths()).toEqual([thumbnailPath]);
    expect(toasts()).toEqual([expect.stringMatching(/kept as it is/)]);
  });
});

describe("files", () => {
  test("the sweep takes strays only, and erasing takes everything", async () => {
    disk.values.set("takes.unreadable.1", "?");
    storeTakes(
      aTake({ id: "a", videoPath: "videos/a.mov" }),
      aTake({ id: "b", holds: [{ framePath: "frames/b.8000.jpg" }] }),
    );
    await openRecords();
    const kept = [
      "exports/a/x.mp4",
      "frames/b.8000.jpg",
      "share/c/x.mp4",
      "thumbs/a.8000.jpg",
      "thumbs/b.8000.jpg",
      "thumbs/orphan.1.jpg",
      "videos/a.mov",
      "videos/a.track",
      "videos/orphan.mov",
    ];
    const strays = [
      "exports/c/x.mp4",
      "frames/a.8000.jpg",
      "photos/c.jpg",
      "renders/c.1.jpg",
      "scratch/x",
      "thumbs/b.500.jpg",
      "thumbs/c.1.jpg",
    ];
    await writeFiles([...kept, ...strays]);
    await sweep();
    expect(disk.appPaths()).toEqual(kept);
    await eraseEverything();
    expect([...disk.appPaths(), ...disk.values, ...takes.all()]).toEqual([]);
  });

  test("an export lasts a day, also when the clock was set back", async () => {
    const hoursOld = { fresh: 23, old: 25, future: -25 };
    for (const [name, hours] of Object.entries(hoursOld)) {
      await writeFiles([`exports/a/${name}.mp4`]);
      const path = `/caches/exports/a/${name}.mp4`;
      disk.modifiedMs.set(path, Date.now() - hours * 3600_000);
    }
    await expireExports();
    expect(disk.appPaths()).toEqual(["exports/a/fresh.mp4"]);
  });
});
