import { createCanvas, loadImage } from "@napi-rs/canvas";
import { loadData, Skia } from "@shopify/react-native-skia";
import { files } from "@/core/device/files";
import { drawThumbnail, packBestFrame } from "@/core/overlay/best-picture";
import { captionBox, captionShapes } from "@/core/overlay/caption";
import { FONT_FILES } from "@/core/overlay/font-files";
import { prepareSkiaPainter } from "@/core/overlay/paint-skia";
import { layOutLabel } from "@/core/overlay/shapes";
import { MODES } from "@/core/pose/live-sample";
import { openRecords } from "@/core/records/all-records";
import { i18n } from "@/i18n/i18n";
import { drawScene } from "@/testing/dancer/draw-dancer";
import { developpe, poseAt } from "@/testing/dancer/timeline";
import { disk } from "@/testing/phone/fake-disk";
import { aSession } from "@/testing/records";
import { dancerView } from "@/testing/tracks";
import { overlayStyleOf } from "../export-plan";
import { renderPicture } from "../render-picture";

const SIZE = { width: 720, height: 1280 };
const session = aSession({ id: "a" });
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
    await files.read(await renderPicture(session)),
  );
  expect(picture).toMatchObject(SIZE);
  expect(isLegLine(picture.at(view.legs[1].knee))).toBe(true);
  const { caption } = overlayStyleOf(session);
  expect(caption).toEqual(["Side · Best 92.5°", "Jan 6, 2027"]);
  const box = captionBox(caption, { edge: "bottom", side: "left" }, SIZE);
  const inPill = { x: box.left + 40, y: box.top + 2 };
  expect(picture.at(inPill)[0]).toBeLessThan(60);
  expect((await pixelsOf(jpeg)).at(inPill)[0]).toBeGreaterThan(100);
});

test("the thumbnail is 480 px long, with the lines", async () => {
  const bytes = drawThumbnail(jpeg, view, overlayStyleOf(session));
  const thumbnail = await pixelsOf(bytes);
  expect(thumbnail).toMatchObject({ width: 270, height: 480 });
  const { x, y } = view.legs[1].knee;
  expect(isLegLine(thumbnail.at({ x: x * 0.375, y: y * 0.375 }))).toBe(true);
});

test("a picture is reused until it would change, and then replaced", async () => {
  const [first, again] = await Promise.all(
    [1, 2].map(() => renderPicture(session)),
  );
  expect(again).toBe(first);
  const refiled = await renderPicture({ ...session, mode: "back" });
  expect(refiled).not.toBe(first);
  expect(disk.appPaths()).toEqual([refiled, "frames/a.jpg"]);
});

test("a session with no stored frame gives its thumbnail", async () => {
  const old = aSession();
  expect(await renderPicture(old)).toBe(old.thumbnailPath);
});

test("a frame that a kill cut short gives the thumbnail, not half a picture", async () => {
  await files.write("frames/a.jpg", jpeg.subarray(0, 9000));
  expect(await renderPicture(session)).toBe(session.thumbnailPath);
  expect(disk.appPaths()).toEqual(["frames/a.jpg"]);
});

test.each(["en-US", "en-GB", "fr-FR", "fr-CA", "ru-RU", "ko-KR", "ja-JP"])(
  "%s: the fonts have every letter of every caption, within its box",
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
      const mode = MODES[month % MODES.length];
      const { caption } = overlayStyleOf(aSession({ startedAt, mode }));
      const corner = { edge: "top", side: "left" };
      const box = captionBox(caption, corner, SIZE);
      for (const label of captionShapes(caption, corner, SIZE, SIZE)) {
        const ems = [...label.text].reduce((sum, it) => sum + widthOf(it), 0);
        const { pill } = layOutLabel(label, ems * label.fontSize);
        expect(pill.x + pill.width).toBeLessThanOrEqual(box.right);
      }
    }
  },
);
