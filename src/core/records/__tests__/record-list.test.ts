import fc from "fast-check";
import { files } from "@/core/device/files";
import { disk } from "@/testing/phone/fake-disk";
import { phone } from "@/testing/phone/fake-phone";
import { aSession } from "@/testing/records";
import { storeVersion1, watchToasts } from "@/testing/storage";
import { eraseEverything, openRecords } from "../all-records";
import { PAGE_SIZE } from "../record-pages";
import { sessions } from "../sessions";
import { settings } from "../settings";
import { expireExports, sweepSessionFiles, sweepUnsavedWork } from "../sweep";

const toasts = watchToasts();
const many = (length) => Array.from({ length }, () => aSession());
const storedText = () => [...disk.values.values()].join();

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
  await sweepSessionFiles();
}

describe("writing", () => {
  test("sessions and settings are there after a restart", async () => {
    await openRecords();
    const session = aSession({ note: "턴아웃 🩰" });
    const stored = sessions.put(session);
    expect(sessions.all()).toEqual([session]);
    expect(await stored).toBe(true);
    settings.change({ decimals: 0 });
    await openRecords();
    expect(sessions.all()).toEqual([session]);
    expect(settings.current()).toMatchObject({ decimals: 0, keepVideos: true });
  });

  test("a save rewrites one page, however long the list", async () => {
    const all = many(8 * PAGE_SIZE);
    storeVersion1("sessions", all);
    await openRecords();
    const before = new Map(disk.values);
    await sessions.put({ ...all[PAGE_SIZE + 1], note: "changed" });
    const changed = [...disk.values].filter(([k, v]) => before.get(k) !== v);
    expect(changed).toHaveLength(1);
    expect(JSON.parse(changed[0][1]).data).toHaveLength(PAGE_SIZE);
  });

  test("a failed save says so, and the next one makes up for it", async () => {
    await openRecords();
    failOnce(/mmkv.set/);
    expect(await sessions.put(aSession())).toBe(false);
    expect(toasts()).toEqual([expect.stringMatching(/^Could not save to/)]);
    expect(await sessions.put(aSession())).toBe(true);
    await openRecords();
    expect(sessions.all()).toHaveLength(2);
  });

  test("a failed removal says so, and the record stays, now and after a restart", async () => {
    const all = many(2);
    storeVersion1("sessions", all);
    await openRecords();
    failOnce(/mmkv.set/);
    expect(await sessions.remove(all[1].id)).toBe(false);
    expect(toasts()).toEqual([expect.stringMatching(/still here/)]);
    expect(sessions.all()).toEqual(all);
    await sessions.put(all[0]);
    await openRecords();
    expect(sessions.all()).toEqual(all);
  });

  test("a failed commit is undone, and the write behind it does not store it", async () => {
    await openRecords();
    const [discarded, kept] = many(2);
    failOnce(/mmkv.set/);
    const failing = sessions.commit({ put: [discarded] });
    const following = sessions.put(kept);
    await expect(failing).rejects.toThrow("Injected");
    expect(await following).toBe(true);
    expect(sessions.all()).toEqual([kept]);
    await openRecords();
    expect(sessions.all()).toEqual([kept]);
  });

  test("any run of overlapping changes and failures leaves what it reported", async () => {
    const older = many(PAGE_SIZE + 2);
    const ids = [older[0].id, older.at(-1).id, "new-1", "new-2"];
    const round = fc.record({
      edits: fc.uniqueArray(fc.tuple(fc.constantFrom(...ids), fc.boolean()), {
        selector: ([id]) => id,
      }),
      failures: fc.array(fc.boolean(), { maxLength: 4 }),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(round, { maxLength: 5 }), async (rounds) => {
        phone.reset();
        storeVersion1("sessions", older);
        await openRecords();
        const expected = new Map(older.map((each) => [each.id, each]));
        for (const [note, { edits, failures }] of Object.entries(rounds)) {
          const left = [...failures];
          phone.faultAt = (step) =>
            /^mmkv/.test(step) && left.shift() ? "fail" : undefined;
          await Promise.all(
            edits.map(async ([id, removes]) => {
              if (!removes) {
                expected.set(id, aSession({ id, note }));
                await sessions.put(expected.get(id));
              } else if (await sessions.remove(id)) expected.delete(id);
            }),
          );
        }
        phone.revive();
        await sessions.commit({});
        await openRecords();
        expect(sessions.all()).toHaveLength(expected.size);
        for (const id of ids) {
          expect(sessions.find(id)).toEqual(expected.get(id));
        }
      }),
      { numRuns: 60 },
    );
  });

  test("splitting a version 1 list survives a kill or a failure at each write", async () => {
    const all = many(3 * PAGE_SIZE + 1);
    for (const fault of ["kill", "fail"]) {
      for (let write = 0; write < 4; write++) {
        phone.reset();
        storeVersion1("sessions", all);
        let writes = 0;
        phone.faultAt = (step) =>
          /mmkv.set/.test(step) && writes++ === write ? fault : undefined;
        await openRecords();
        expect(writes).toBe(write + 1);
        phone.revive();
        if (fault === "kill") await openRecords();
        expect(sessions.all()).toEqual(all);

        await sessions.remove(all.at(-1).id);
        await openRecords();
        expect(sessions.all()).toEqual(all.slice(0, -1));
      }
    }
  });
});

describe("reading", () => {
  test("one failed read and one save lose none of 200 sessions, and no file", async () => {
    const all = many(200);
    storeVersion1("sessions", all);
    await writeFiles([all[0].thumbnailPath, "photos/stray.jpg"]);
    failOnce(/getString sessions/);
    await openRecords();
    expect(sessions.all()).toEqual([]);
    expect(toasts()).toEqual([expect.stringMatching(/open it again/)]);
    await sessions.put(aSession());
    await sweep();
    expect(disk.appPaths()).toEqual([all[0].thumbnailPath]);
    await openRecords();
    expect(sessions.all()).toHaveLength(201);
  });

  test("a failed read of the settings does not reset them at the next change", async () => {
    storeVersion1("settings", { keepVideos: false });
    failOnce(/getString settings/);
    await openRecords();
    settings.change({ decimals: 0 });
    await openRecords();
    expect(settings.current()).toMatchObject({
      keepVideos: false,
      decimals: 0,
    });
  });

  test("text that is not understood is never written over, and warns once", async () => {
    const later = JSON.stringify({ version: 2, data: [] });
    const texts = fc.oneof(fc.string(), fc.json(), fc.constant(later));
    const keys = fc.constantFrom("sessions", "settings");
    await fc.assert(
      fc.asyncProperty(keys, texts, async (key, text) => {
        phone.reset();
        const warnings = toasts().length;
        disk.values.set(key, text);
        await openRecords();
        await openRecords();
        await sessions.put(aSession());
        settings.change({ decimals: 0 });
        await openRecords();
        expect([...disk.values.values()]).toContain(text);
        expect(sessions.all()).toHaveLength(1);
        expect(toasts()).toHaveLength(warnings + 1);
      }),
      { numRuns: 40 },
    );
  });

  test("an invalid record is hidden and kept, warns once, and protects only its own files", async () => {
    const [good, invalid] = [aSession(), aSession({ bestAngleDeg: "high" })];
    storeVersion1("sessions", [good, invalid]);
    await writeFiles([invalid.thumbnailPath, "thumbs/stray.jpg"]);
    await openRecords();
    expect(sessions.all()).toEqual([good]);
    await sweep();
    expect(disk.appPaths()).toEqual([invalid.thumbnailPath]);

    await sessions.remove(good.id);
    await openRecords();
    expect(JSON.parse(disk.values.get("sessions")).data).toEqual([invalid]);
    expect(toasts()).toEqual([expect.stringMatching(/kept as it is/)]);
  });

  test("what version 1 set aside comes back, and can be deleted for good", async () => {
    const [current, setAside] = many(2);
    storeVersion1("sessions", [current]);
    storeVersion1("sessions.unreadable.1799000000000", [
      { ...current, note: "older" },
      setAside,
    ]);
    await openRecords();
    expect(sessions.all()).toEqual([current, setAside]);
    await sessions.commit({ remove: [current.id, setAside.id] });
    await openRecords();
    expect([sessions.all(), toasts()]).toEqual([[], []]);
  });

  test("of a list that is cut off or has a hole, every whole record comes back", async () => {
    const notes = ['a } " { b', "\\", '{"id":"x"}', "🩰", ""];
    const all = notes.map((note) => aSession({ note }));
    const whole = JSON.stringify({ version: 1, data: all });
    const at = fc.integer({
      min: whole.indexOf("[") + 1,
      max: whole.length - 1,
    });
    await fc.assert(
      fc.asyncProperty(
        at,
        fc.constantFrom(1, 30, 9999),
        async (from, length) => {
          phone.reset();
          const text = `${whole.slice(0, from)}\0${whole.slice(from + length)}`;
          const intact = all.filter((each) =>
            text.includes(JSON.stringify(each)),
          );
          disk.values.set("sessions", text);
          await openRecords();
          expect(sessions.all()).toEqual(intact);

          await sessions.commit({ remove: intact.map(({ id }) => id) });
          await openRecords();
          expect(sessions.all()).toEqual([]);
          expect(storedText()).toMatch(/\0|\\u0000/);
        },
      ),
      { numRuns: 150 },
    );
  });
});

describe("files", () => {
  test("the sweep takes strays only, and erasing takes everything", async () => {
    disk.values.set("takes.unreadable.1", "?");
    await openRecords();
    await sessions.put(aSession({ id: "a", videoPath: "videos/a.mov" }));
    await sessions.put(aSession({ id: "b" }));
    const kept = [
      "exports/a/x.mp4",
      "frames/b.jpg",
      "share/c/x.mp4",
      "thumbs/a.jpg",
      "thumbs/b.x.jpg",
      "thumbs/orphan.jpg",
      "videos/a.mov",
      "videos/a.track",
      "videos/orphan.mov",
    ];
    const strays = [
      "exports/c/x.mp4",
      "frames/c.jpg",
      "photos/c.jpg",
      "renders/c.1.jpg",
      "scratch/x",
      "thumbs/c.jpg",
    ];
    await writeFiles([...kept, ...strays]);
    await sweep();
    expect(disk.appPaths()).toEqual(kept);
    await eraseEverything();
    expect([disk.appPaths(), disk.values.size, sessions.all()]).toEqual([
      [],
      0,
      [],
    ]);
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
