import fc from "fast-check";
import sharp from "sharp";
import {
  formatOf,
  isCutShort,
} from "@/features/protractor/domain/photo-format";
import { markSpots } from "@/testing/floor";
import {
  aScene,
  findMarks,
  floorPhoto,
  HEIC_START,
  storedTurned,
} from "@/testing/floor-photos";
import { importPhoto, PHOTO_LIMITS } from "../import-photo";

const scene = aScene({ focal35Mm: 24, size: { width: 480, height: 640 } });
const floor = floorPhoto(scene);
const encoded = (format) => floor.clone().toFormat(format).toBuffer();
const kindOf = async (bytes) => (await importPhoto(bytes, null)).kind;

async function expectUprightCopy(bytes, size = scene.camera.size) {
  const { photo } = await importPhoto(bytes, null);
  expect(photo).toMatchObject({ size, focal35Mm: 24 });
  expect((await sharp(photo.jpeg).metadata()).exif).toBeUndefined();
  const found = await findMarks(photo.jpeg);
  for (const [name, { x, y }] of Object.entries(markSpots(scene))) {
    expect(Math.hypot(found[name].x - x, found[name].y - y)).toBeLessThan(
      0.003,
    );
  }
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])("orientation %i opens upright", async (n) =>
  expectUprightCopy(await storedTurned(floor, n)),
);

test.each(["png", "webp"])("%s opens, with its lens", async (format) =>
  expectUprightCopy(await encoded(format)),
);

test("a large photo is scaled to 2048 px", async () => {
  const large = await floor.clone().resize(3000, 4000).jpeg().toBuffer();
  await expectUprightCopy(large, { width: 1536, height: 2048 });
});

test("a see-through picture lies on white, and names no lens", async () => {
  const create = { width: 60, height: 60, channels: 4, background: "#0000" };
  const clear = await sharp({ create }).png().toBuffer();
  const { photo } = await importPhoto(clear, null);
  expect((await sharp(photo.jpeg).raw().toBuffer())[0]).toBe(255);
  expect(photo.focal35Mm).toBeNull();
});

test("a motion photo, with a clip after its picture, opens", async () => {
  const clip = Buffer.alloc(50_000, "ftypmp42\xff\xda", "latin1");
  await expectUprightCopy(Buffer.concat([await encoded("jpeg"), clip]));
});

test.each(["jpeg", "png", "webp"])(
  "%s cut anywhere is damaged",
  async (format) => {
    const whole = await encoded(format);
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 12, max: whole.length - 4 }),
        async (end) =>
          expect(await kindOf(whole.subarray(0, end))).toBe("damaged"),
      ),
      { numRuns: 25 },
    );
  },
);

test("a thumbnail's end is not taken for the photo's", () => {
  const cut = Buffer.from("ffd8" + "ffe10006ffd8ffd9" + "ffda00021234", "hex");
  expect(isCutShort(cut, "JPEG")).toBe(true);
});

test("other files are told apart by their bytes", async () => {
  expect(await kindOf(new Uint8Array(0))).toBe("notPhoto");
  expect(await kindOf(Buffer.from("%PDF-1.7"))).toBe("notPhoto");
  expect(await importPhoto(HEIC_START, null)).toEqual({
    kind: "unsupported",
    format: "HEIC",
  });
});

test("a photo past the limit is refused from its header", async () => {
  const png = await encoded("png");
  png.writeUInt32BE(12_000, 16);
  png.writeUInt32BE(10_001, 20);
  expect(await kindOf(png)).toBe("tooLarge");
});

test("the limit also holds for a format whose header is not read", async () => {
  const limit = jest.replaceProperty(PHOTO_LIMITS, "megapixels", 0.3);
  expect(await kindOf(await encoded("webp"))).toBe("tooLarge");
  limit.restore();
});

test("any bytes after a signature get an answer", () => {
  const starts = fc.constantFrom(
    "ffd8ff",
    "89504e47",
    "524946460000000057454250",
  );
  fc.assert(
    fc.property(starts, fc.uint8Array(), (start, rest) => {
      const bytes = Buffer.concat([Buffer.from(start, "hex"), rest]);
      expect([true, false]).toContain(isCutShort(bytes, formatOf(bytes)));
    }),
  );
});
