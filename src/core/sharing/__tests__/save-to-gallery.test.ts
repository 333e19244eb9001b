import { CameraRoll } from "@react-native-camera-roll/camera-roll";
import { files } from "@/core/device/files";
import { removeFilesOf } from "@/core/records/record-files";
import { disk } from "@/testing/phone/fake-disk";
import { fakeGallery } from "@/testing/phone/fake-gallery";
import { fakePermissions } from "@/testing/phone/fake-permissions";
import { phone, PHONE_MODELS } from "@/testing/phone/fake-phone";
import { saveToGallery } from "../save-to-gallery";
import { storedFile, watchNotices } from "./outgoing";

const notices = watchNotices();

// The app comes back to the front a moment after a system prompt.
afterEach(() => new Promise((resolve) => setTimeout(resolve, 0)));

const PROMPTS = {
  ios: ["PHOTO_LIBRARY_ADD_ONLY"],
  android9: ["WRITE_EXTERNAL_STORAGE"],
  android14: [],
};

describe.each(PHONE_MODELS)("on %s", (model) => {
  beforeEach(() => phone.become(model));

  test("a video is saved once, whole and named, with the least permission", async () => {
    const { file, bytes } = await storedFile();
    expect(await saveToGallery(file)).toEqual({ kind: "saved" });
    expect(fakeGallery.items).toEqual([
      {
        name: expect.stringMatching(
          /^Ballet_2027-01-06_18-30-00_side_93deg_\w{4}\.mp4$/,
        ),
        kind: "video",
        bytes,
      },
    ]);
    expect(fakePermissions.prompts).toEqual(PROMPTS[model]);
    expect(notices()).toEqual([
      { tone: "good", text: expect.stringContaining("Jan 6, 2027") },
    ]);
    expect(disk.appPaths()).toEqual([file.path]);
  });

  test.each([
    ["videos/take.MOV", "video"],
    ["thumbs/take.jpg", "photo"],
  ])("%s is filed as a %s", async (path, kind) => {
    await saveToGallery((await storedFile(path)).file);
    expect(fakeGallery.items).toMatchObject([{ kind }]);
  });

  test("a missing or pictureless video never reaches the gallery", async () => {
    const { file, bytes } = await storedFile();
    await files.write(file.path, bytes.subarray(0, 100));
    expect(await saveToGallery(file)).toEqual({ kind: "missing" });
    await files.remove(file.path);
    expect(await saveToGallery(file)).toEqual({ kind: "missing" });
    expect(fakeGallery.items).toEqual([]);
  });

  test("without room for the copies, it says how much to free", async () => {
    const { file } = await storedFile();
    disk.capacity = 5e6;
    await saveToGallery(file);
    expect(notices()[0].text).toBe(
      "Not enough space. Free 16 MB and try again.",
    );
    expect([fakeGallery.items, disk.appPaths()]).toEqual([[], [file.path]]);

    disk.capacity += 16e6;
    expect(await saveToGallery(file)).toEqual({ kind: "saved" });
  });

  test("a failure at any step is told truly, and harms no original", async () => {
    const { file, bytes } = await storedFile();
    let steps = 0;
    phone.faultAt = () => void steps++;
    await saveToGallery(file);

    for (let failing = 0; failing < steps; failing++) {
      fakeGallery.items = [];
      let step = 0;
      phone.faultAt = () => (step++ === failing ? "fail" : undefined);
      const { kind } = await saveToGallery(file);
      phone.revive();
      expect([kind, fakeGallery.items.length]).toEqual(
        kind === "saved" ? ["saved", 1] : ["saveFailed", 0],
      );
      expect(Buffer.from(await files.read(file.path))).toEqual(bytes);
    }
  });
});

test("forty saves of one video get names of their own, so Android never throws", async () => {
  phone.become("android14");
  const { file } = await storedFile();
  for (let count = 0; count < 40; count++) await saveToGallery(file);
  const names = new Set(fakeGallery.items.map(({ name }) => name));
  // Two random tags may match; the system's limit is some 32 of one name.
  expect(names.size).toBeGreaterThan(36);
});

test("a copy that fills the disk is named, and leaves no partial file", async () => {
  phone.become("android14");
  const { file, bytes } = await storedFile();
  phone.faultAt = (step) => {
    if (step.startsWith("fs.copyFile")) disk.capacity = bytes.length + 100;
  };
  expect(await saveToGallery(file)).toEqual({ kind: "diskFull" });
  expect(notices()[0].text).toMatch(/^This device is full/);
  expect(disk.appPaths()).toEqual([file.path]);
});

test.each(["ios", "android9"])(
  "on %s an error that may hide a save is not retried, and says to look",
  async (model) => {
    phone.become(model);
    fakeGallery.misreports = true;
    expect(await saveToGallery((await storedFile()).file)).toEqual({
      kind: "unsure",
    });
    expect(fakeGallery.items).toHaveLength(1);
    expect(notices()[0].text).toMatch(/Look there before you save again/);
  },
);

test("a disk that fills as the gallery copies is named", async () => {
  const { file } = await storedFile();
  phone.faultAt = (step) => {
    if (step.startsWith("gallery.save")) disk.capacity = 0;
  };
  expect(await saveToGallery(file)).toEqual({ kind: "diskFull" });
});

test.each([
  ["ios", ["blocked", "blocked"]],
  ["android9", ["denied", "blocked"]],
])("a refusal on %s offers Open Settings", async (model, kinds) => {
  phone.become(model);
  fakePermissions.answers.set(PROMPTS[model][0], "refuse");
  const { file } = await storedFile();
  for (const kind of kinds) expect(await saveToGallery(file)).toEqual({ kind });

  for (const { action } of notices()) {
    expect(action.label).toBe("Open Settings");
    action.run();
  }
  expect(fakePermissions.settingsOpened).toBe(2);
  expect([fakeGallery.items, disk.appPaths()]).toEqual([[], [file.path]]);
});

test("a restricted gallery has its own words, and no Open Settings", async () => {
  fakePermissions.status.set("PHOTO_LIBRARY_ADD_ONLY", "unavailable");
  await saveToGallery((await storedFile()).file);
  expect(notices()).toEqual([
    { tone: "problem", text: expect.stringContaining("Screen Time") },
  ]);
});

test.each([
  ["blocked", "blocked"],
  ["unavailable", "restricted"],
])("access that turns %s in mid-save is told as %s", async (status, kind) => {
  const { file } = await storedFile();
  phone.faultAt = (step) => {
    if (step.startsWith("gallery.save")) {
      fakePermissions.status.set("PHOTO_LIBRARY_ADD_ONLY", status);
    }
  };
  expect(await saveToGallery(file)).toEqual({ kind });
});

test("the library gets a file address, a type and no album", async () => {
  const saveAsset = jest.spyOn(CameraRoll, "saveAsset");
  await saveToGallery((await storedFile()).file);
  expect(saveAsset).toHaveBeenCalledWith(
    expect.stringMatching(/^file:\/\/\/caches\//),
    { type: "video" },
  );
});

test("a removal that is asked for during a save waits for it", async () => {
  const { file, bytes } = await storedFile();
  await Promise.all([
    saveToGallery(file),
    removeFilesOf("take", [file.path, "share/take"]),
  ]);
  expect(fakeGallery.items).toMatchObject([{ bytes }]);
  expect(disk.appPaths()).toEqual([]);
});
