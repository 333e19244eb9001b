import { files } from "@/core/device/files";
import { eraseEverything } from "@/core/records/all-records";
import { removeFilesOf } from "@/core/records/record-files";
import { disk } from "@/testing/phone/fake-disk";
import { fakePermissions } from "@/testing/phone/fake-permissions";
import { phone, PHONE_MODELS } from "@/testing/phone/fake-phone";
import { fakeShareSheet } from "@/testing/phone/fake-share-sheet";
import { shareFile, shareLink } from "../share";
import { sweepShareCopies } from "../share-copies";
import { storedFile, watchNotices } from "./outgoing";

const HOUR_MS = 3600_000;
const notices = watchNotices();
const copies = () => disk.appPaths().filter((path) => /^share\//.test(path));

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

describe.each(PHONE_MODELS)("on %s", (model) => {
  beforeEach(() => phone.become(model));

  test.each([
    ["videos/take.mp4", "video/mp4"],
    ["videos/take.mov", "video/quicktime"],
    ["thumbs/take.jpg", "image/jpeg"],
  ])("%s goes alone, as one named file of type %s", async (path, type) => {
    const { file, bytes } = await storedFile(path);
    await shareFile(file);
    const name = `/Ballet_2027-01-06_18-30-00_side_93deg_\\w{4}${path.slice(-4)}$`;
    expect(fakeShareSheet.offers).toEqual([
      { file: expect.stringMatching(name), type },
    ]);
    expect(disk.files.get(fakeShareSheet.offers[0].file)).toEqual(bytes);
    expect([notices(), fakePermissions.prompts]).toEqual([[], []]);
  });

  test("a cancelled share is silent and keeps its copy, as it may have been sent", async () => {
    fakeShareSheet.answer = "cancel";
    await shareFile((await storedFile()).file);
    expect(notices()).toEqual([]);
    expect(copies()).toHaveLength(1);
  });

  test("a sheet that never answers holds neither the caller nor the original", async () => {
    fakeShareSheet.answer = "never";
    const { file, bytes } = await storedFile();
    const sharing = shareFile(file);
    await removeFilesOf("take", [file.path]);
    expect(await files.size(file.path)).toBeNull();

    await jest.advanceTimersByTimeAsync(2000);
    await sharing;
    expect(disk.files.get(fakeShareSheet.offers[0].file)).toEqual(bytes);
  });

  test("a link goes as text, once for a double tap", async () => {
    const url = "https://example.org/app";
    await Promise.all([shareLink(url), shareLink(url)]);
    expect(fakeShareSheet.offers).toEqual([{ text: url }]);
    await shareLink(url);
    expect(fakeShareSheet.offers).toHaveLength(2);
  });
});

test.each(["fs.copyFile", "share.open"])(
  "a failure of %s is told",
  async (failing) => {
    const { file } = await storedFile();
    phone.faultAt = (step) => (step.startsWith(failing) ? "fail" : undefined);
    await shareFile(file);
    expect(notices()).toEqual([
      { tone: "problem", text: "Could not share. Try again." },
    ]);
  },
);

test("an iPhone that is full still shares, as its copy takes no space", async () => {
  phone.become("ios");
  const { file, bytes } = await storedFile();
  disk.capacity = bytes.length + 1000;
  await shareFile(file);
  expect(disk.files.get(fakeShareSheet.offers[0].file)).toEqual(bytes);
});

test("no sheet opens on a full Android or a missing file", async () => {
  phone.become("android14");
  const { file } = await storedFile();
  disk.capacity = 1e6;
  await shareFile(file);
  await shareFile({ ...file, path: "thumbs/take.jpg" });
  expect(notices().map(({ text }) => text)).toEqual([
    expect.stringContaining("Not enough space"),
    "The file is missing or damaged.",
  ]);
  expect(fakeShareSheet.offers).toEqual([]);
});

test("sharing a video again takes no more space, unless its copy has gone", async () => {
  const { file } = await storedFile();
  await shareFile(file);
  await shareFile(file);
  expect(copies()).toHaveLength(1);

  await files.remove("share");
  await shareFile(file);
  expect(disk.files.has(fakeShareSheet.offers[2].file)).toBe(true);
});

test("a picture that was drawn again is shared as it now is", async () => {
  const { file } = await storedFile("scratch/take.jpg");
  await shareFile(file);
  await files.write(file.path, Buffer.from("b picture"));
  await shareFile(file);
  expect(
    fakeShareSheet.offers.map((offer) => `${disk.files.get(offer.file)}`),
  ).toEqual(["a picture", "b picture"]);
});

describe("copies", () => {
  const pass = (hours) => jest.setSystemTime(Date.now() + hours * HOUR_MS);

  test("each lasts a day from its own making", async () => {
    const { file } = await storedFile();
    await shareFile(file);
    pass(23);
    await shareFile(file);
    const [, later] = copies();
    await sweepShareCopies();
    expect(copies()).toHaveLength(2);

    pass(2);
    await sweepShareCopies();
    expect(copies()).toEqual([later]);
    pass(23);
    await sweepShareCopies();
    expect(await files.list("share")).toEqual([]);
    expect(disk.appPaths()).toEqual([file.path]);
  });

  test("old ones go at the next share, in an app that is never quit", async () => {
    const { file } = await storedFile();
    await shareFile(file);
    pass(25);
    await shareFile(file);
    expect(copies()).toHaveLength(1);
  });

  test("one made under a clock that ran far ahead goes too", async () => {
    await shareFile((await storedFile()).file);
    pass(-24 * 365);
    await sweepShareCopies();
    expect(copies()).toEqual([]);
  });

  test("deleting all data removes them at once", async () => {
    await shareFile((await storedFile()).file);
    await eraseEverything();
    expect(disk.appPaths()).toEqual([]);
  });
});
