import fc from "fast-check";
import sharp from "sharp";
import {
  formatOf,
  isTruncated,
} from "@/features/protractor/domain/photo-format";
import * as sizeLimits from "@/core/device/photo-decoder/size-limits";
import { markPoints } from "@/testing/floor";
import {
  aScene,
  findMarks,
  floorPhoto,
  EMPTY_HEIC,
  withExifOrientation,
} from "@/testing/floor-photos";
import { importPhoto } from "../import-photo";

const scene = aScene({ focal35Mm: 24, size: { width: 480, height: 640 } });
const floor = floorPhoto(scene);
const encoded = (format) =>
  floor.clone().toFormat(format, { effort: 1 }).toBuffer();
const kindOf = async (bytes) => (await importPhoto(bytes)).kind;

async function expectUprightCopy(bytes, size = scene.camera.size) {
  const { photo } = await importPhoto(bytes);
  expect(photo).toMatchObject({ size, focal35Mm: 24 });
  expect((await sharp(photo.jpeg).metadata()).exif).toBeUndefined();
  const found = await findMarks(photo.jpeg);
  for (const [name, { x, y }] of Object.entries(markPoints(scene))) {
    expect(Math.hypot(found[name].x - x, found[name].y - y)).toBeLessThan(
      0.003,
    );
  }
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])("orientation %i opens upright", async (n) =>
  expectUprightCopy(await withExifOrientation(floor, n)),
);

test.each(["png", "webp"])("%s opens, with its lens", async (format) =>
  expectUprightCopy(await encoded(format)),
);

test("a large photo is scaled to 2048 px", async () => {
  const large = await floor.clone().resize(3000, 4000).jpeg().toBuffer();
  await expectUprightCopy(large, { width: 1536, height: 2048 });
});

test("the lens is kept at any pixel size", async () => {
  const odd = await floor.clone().resize(750, 1000).jpeg().toBuffer();
  await expectUprightCopy(odd, { width: 750, height: 1000 });
});

test("a see-through picture lies on white, and names no lens", async () => {
  const create = { width: 60, height: 60, channels: 4, background: "#0000" };
  const clear = await sharp({ create }).png().toBuffer();
  const { photo } = await importPhoto(clear);
  expect((await sharp(photo.jpeg).raw().toBuffer())[0]).toBe(255);
  expect(photo.focal35Mm).toBeNull();
});

test("a motion photo, with a clip after its picture, opens", async () => {
  const clip = Buffer.alloc(50_000, "ftypmp42\xff\xda", "latin1");
  await expectUprightCopy(Buffer.concat([await encoded("jpeg"), clip]));
});

test.each(["jpeg", "png", "webp", "avif"])(
  "%s cut anywhere is damaged",
  async (format) => {
    const whole = await encoded(format);
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 12, max: whole.length - 4 }),
        async (end) =>
          expect(await kindOf(whole.subarray(0, end))).toBe("damaged"),
      ),
      { numRuns: 25, seed: 1 },
    );
  },
);

test("a thumbnail's end is not taken for the photo's", () => {
  const cut = Buffer.from("ffd8" + "ffe10006ffd8ffd9" + "ffda00021234", "hex");
  expect(isTruncated(cut, "JPEG")).toBe(true);
});

test("other files are told apart by their bytes", async () => {
  expect(await kindOf(new Uint8Array(0))).toBe("notPhoto");
  expect(await kindOf(Buffer.from("%PDF-1.7"))).toBe("notPhoto");
  expect(await kindOf(await encoded("avif"))).toBe("unsupported");
  expect(await importPhoto(EMPTY_HEIC)).toEqual({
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
  const limit = jest
    .spyOn(sizeLimits, "isTooLarge")
    .mockImplementation(({ width, height }) => width * height > 300_000);
  expect(await kindOf(await encoded("webp"))).toBe("tooLarge");
  limit.mockRestore();
});

test("any bytes after a signature get an answer", () => {
  const starts = fc.constantFrom(
    "ffd8ff",
    "89504e47",
    "000000106674797061766966",
    "524946460000000057454250",
  );
  fc.assert(
    fc.property(starts, fc.uint8Array(), (start, rest) => {
      const bytes = Buffer.concat([Buffer.from(start, "hex"), rest]);
      expect([true, false]).toContain(isTruncated(bytes, formatOf(bytes)));
    }),
  );
});
