import { createCanvas, loadImage } from "@napi-rs/canvas";
import { loadData, Skia } from "@shopify/react-native-skia";
import { files } from "@/core/device/files";
import { drawThumbnail, packBestFrame } from "@/core/overlay/best-picture";
import { placeCaption, withCaption } from "@/core/overlay/caption";
import { FONT_FILES } from "@/core/overlay/font-files";
import { prepareSkiaPainter } from "@/core/overlay/paint-skia";
import { layOutLabel } from "@/core/overlay/shapes";
import { openRecords } from "@/core/records/all-records";
import { HOLD_KINDS } from "@/core/takes/sessions";
import { i18n } from "@/i18n/i18n";
import { drawScene } from "@/testing/dancer/draw-dancer";
import { developpe, poseAt } from "@/testing/dancer/timeline";
import { disk } from "@/testing/phone/fake-disk";
import { aTake } from "@/testing/records";
import { dancerFrames, dancerView } from "@/testing/tracks";
import { fakeVideoBytes } from "@/testing/video-bytes";
import { overlayStyleOf } from "../export-plan";
import { renderPicture } from "../render-picture";

const SIZE = { width: 720, height: 1280 };
const take = aTake({
  id: "a",
  holds: [{ atSec: 6, framePath: "frames/a.jpg" }],
});
const [hold] = take.holds;
const styleOf = (of) =>
  overlayStyleOf({ take: of, hold: of.holds[0], version: "picture" });
const view = dancerView(developpe(92.5), 6, SIZE);
let jpeg;

async function pixelsOf(bytes) {
  const image = await loadImage(Buffer.from(bytes));
  const { width, height } = image;
  const context = createCanvas(width, height).getContext("2d");
  context.drawImage(image, 0, 0);
  const at = ({ x, y }) => [...context.getImageData(x, y, 1, 1).data];
  return { width, height, at };
}
const isLegLine = ([red, , blue]) => red < 110 && blue > 190;

beforeAll(async () => {
  await prepareSkiaPainter();
  const canvas = createCanvas(SIZE.width, SIZE.height);
  drawScene(canvas.getContext("2d"), SIZE, poseAt(developpe(92.5), 6));
  jpeg = canvas.toBuffer("image/jpeg", 90);
});

beforeEach(async () => {
  await i18n.changeLanguage("en");
  await openRecords();
  await files.write("frames/a.jpg", packBestFrame(jpeg, view));
});

test("the picture has the camera's size, the lines and the caption", async () => {
  const picture = await pixelsOf(
    await files.read(await renderPicture(take, hold)),
  );
  expect(picture).toMatchObject(SIZE);
  expect(isLegLine(picture.at(view.legs[1].knee))).toBe(true);
  expect(styleOf(take).caption.parts).toEqual(["Side", "held 92.5°", "Jan 6"]);
  const inPill = { x: 60, y: 0.14 * SIZE.height + 6 };
  expect(picture.at(inPill)[0]).toBeLessThan(60);
  expect((await pixelsOf(jpeg)).at(inPill)[0]).toBeGreaterThan(100);
});

test("the thumbnail is 480 px long, with the lines", async () => {
  const bytes = drawThumbnail(jpeg, view, styleOf(take));
  const thumbnail = await pixelsOf(bytes);
  expect(thumbnail).toMatchObject({ width: 270, height: 480 });
  const { x, y } = view.legs[1].knee;
  expect(isLegLine(thumbnail.at({ x: x * 0.375, y: y * 0.375 }))).toBe(true);
});

test("a picture is reused until it would change, and then replaced", async () => {
  const [first, again] = await Promise.all(
    [1, 2].map(() => renderPicture(take, hold)),
  );
  expect(again).toBe(first);
  const refiled = await renderPicture(take, { ...hold, mode: "back" });
  expect(refiled).not.toBe(first);
  expect(disk.appPaths()).toEqual([refiled, "frames/a.jpg"]);
});

test.each(["thumbs/a.jpg", null])(
  "with no frame and no video it is the thumbnail: %s",
  async (thumbnailPath) => {
    const bare = { ...hold, framePath: null, thumbnailPath };
    expect(await renderPicture(take, bare)).toBe(thumbnailPath);
  },
);

describe("holds with no stored frame, in a take with a video", () => {
  const filmed = aTake({
    id: "b",
    videoPath: "videos/b.mp4",
    holds: [{ atSec: 5 }, { atSec: 6, framePath: "frames/gone.jpg" }],
  });
  const picturesBy = (decode) =>
    Promise.all(
      filmed.holds.map((each) => renderPicture(filmed, each, decode)),
    );

  beforeEach(async () => {
    await files.write(filmed.videoPath, await fakeVideoBytes({ seconds: 9 }));
    await files.write(
      "videos/b.track",
      Buffer.concat(dancerFrames(developpe(92.5))),
    );
  });

  test("are decoded once each, and kept with the exports alone", async () => {
    const decodedSec = [];
    async function decode({ atSec }, { output }) {
      decodedSec.push(atSec);
      await files.write(output, jpeg);
      return { kind: "written" };
    }
    const paths = await picturesBy(decode);
    expect(await picturesBy(decode)).toEqual(paths);
    expect(decodedSec.sort()).toEqual([5, 6]);
    expect(await files.list("exports/b")).toHaveLength(2);
    expect(await files.list("frames")).toEqual(["a.jpg"]);
    const picture = await pixelsOf(await files.read(paths[1]));
    expect(isLegLine(picture.at(view.legs[1].knee))).toBe(true);
  });

  test("give their thumbnails on a device that cannot decode", async () => {
    const failed = { kind: "failed", fault: "unsupported", cause: "No codec" };
    expect(await picturesBy(async () => failed)).toEqual([
      "thumbs/b.5000.jpg",
      "thumbs/b.6000.jpg",
    ]);
  });
});

test("a frame that a kill cut short gives the thumbnail, not half a picture", async () => {
  await files.write("frames/a.jpg", jpeg.subarray(0, 9000));
  expect(await renderPicture(take, hold)).toBe(hold.thumbnailPath);
  expect(disk.appPaths()).toEqual(["frames/a.jpg"]);
});

test.each(["en-US", "en-GB", "fr-FR", "fr-CA", "ru-RU", "ko-KR", "ja-JP"])(
  "%s: the fonts have every letter of every caption, which fits an upright picture",
  async (language) => {
    await i18n.changeLanguage(language);
    const fonts = await Promise.all(
      FONT_FILES.map((file) =>
        loadData(file, (data) =>
          Skia.Font(Skia.Typeface.MakeFreeTypeFaceFromData(data), 1000),
        ),
      ),
    );
    function widthOf(letter) {
      const font = fonts.find((each) => each.getGlyphIDs(letter)[0] !== 0);
      if (!font) throw new Error(`No ${letter}: see assets/overlay/README.md`);
      return font.getGlyphWidths(font.getGlyphIDs(letter))[0] / 1000;
    }
    for (let month = 1; month <= 12; month++) {
      const startedAt = `2027-${String(month).padStart(2, "0")}-28T10:00:00Z`;
      const kind = HOLD_KINDS[month % HOLD_KINDS.length];
      const holds = [{ ...kind, angleDeg: 178.8 }];
      const { parts } = styleOf(aTake({ startedAt, holds })).caption;
      const place = placeCaption([parts], SIZE, []);
      const labels = withCaption([], parts, place, {
        size: SIZE,
        target: SIZE,
      });
      expect(labels.map(({ text }) => text).join(" · ")).toBe(
        parts.join(" · "),
      );
      for (const label of labels) {
        const ems = [...label.text].reduce((sum, it) => sum + widthOf(it), 0);
        const { pill } = layOutLabel(label, ems * label.fontSize);
        expect(pill.x + pill.width).toBeLessThanOrEqual(SIZE.width - 14);
      }
    }
  },
);
