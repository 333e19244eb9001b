import { openRecords } from "@/core/records/all-records";
import { takes } from "@/core/records/takes";
import { aReport } from "@/features/measure/__tests__/controller-driver";
import { disk } from "@/testing/phone/fake-disk";
import { phone } from "@/testing/phone/fake-phone";
import { aTake } from "@/testing/records";
import { storeTakes } from "@/testing/storage";
import { deleteTake } from "../deletion";
import { storeHold } from "../store-hold";

jest.mock("@/core/overlay/paint-skia", () => ({ prepareSkiaPainter() {} }));
jest.mock("@/core/overlay/best-picture", () => ({
  drawThumbnail: (picture) => picture,
  packBestFrame: (picture) => picture,
}));

const at = (timestampMs, angleDeg) => ({ ...aReport(angleDeg), timestampMs });
const store = (detected) =>
  storeHold("a", { detected, chip: "side", zeroMs: 0 }, Uint8Array.of(1));
const lastHold = () => takes.find("a").holds.at(-1);

beforeEach(async () => {
  storeTakes(aTake({ id: "a", stage: "open", holds: [] }));
  await openRecords();
});

test("a low hold that turns out to be her best arabesque gets its full-size frame", async () => {
  for (const ms of [1000, 2000, 3000]) await store(at(ms, 150));
  const arabesque = at(4000, 95);
  await store(arabesque);
  expect(lastHold().framePath).toBeNull();
  await store({ ...arabesque, direction: "back" });
  expect(disk.appPaths()).toContain(lastHold().framePath);
});

test("a hold keeps its thumbnail when there is no room for its frame", async () => {
  phone.faultAt = (step) => (/frames/.test(step) ? "fail" : undefined);
  await store(at(1000, 95));
  expect(disk.appPaths()).toContain(lastHold().thumbnailPath);
});

test.each(["thumbs", "frames"])(
  "a take deleted while it writes to %s stays deleted, with no file left",
  async (folder) => {
    let deleting;
    phone.faultAt = (step) => {
      if (step.includes(folder))
        deleting ??= Promise.resolve("a").then(deleteTake);
    };
    await store(at(1000, 95));
    expect(await deleting).toBe(true);
    expect([...takes.all(), ...disk.values, ...disk.appPaths()]).toEqual([]);
  },
);
