import sharp from "sharp";
import { tiltFromGravity } from "@/core/geometry/tilt";
import { decodeImage } from "@/core/overlay/decode-image";
import { prepareSkiaPainter } from "@/core/overlay/paint-skia";
import { renderJpeg } from "@/core/overlay/render-jpeg";
import { magnifierAt } from "@/features/protractor/domain/magnifier";
import { plainView } from "@/features/protractor/domain/photo-view";
import { initialVee, measureAngle } from "@/features/protractor/domain/vee";
import { gravityOf, markPoints } from "@/testing/floor";
import { applyActions, straighten, withVee } from "@/testing/floor-editing";
import { aScene, findMarks, floorPhoto } from "@/testing/floor-photos";
import { importPhoto } from "../import-photo";
import { paintMagnifier, renderMeasurement } from "../paint-photo";

beforeEach(prepareSkiaPainter);

const OUT_OF_THE_WAY = {
  vertex: { x: 0, y: 1 },
  armA: { x: 0.01, y: 1 },
  armB: { x: 0, y: 0.99 },
};

// The points are found in the pixels, as a user would find them by eye.
test.each([
  { angleDeg: 60, tiltDeg: 20, spinDeg: -15, turnDeg: 70, aspect: 1 },
  { angleDeg: 60, tiltDeg: 55, spinDeg: 10, turnDeg: -20, aspect: 2 },
  { angleDeg: 90, tiltDeg: 40, spinDeg: 20, turnDeg: 25, aspect: 1 },
  { angleDeg: 90, tiltDeg: 30, spinDeg: -8, turnDeg: 130, aspect: 2 },
  { angleDeg: 120, tiltDeg: 55, spinDeg: -12, turnDeg: 40, aspect: 1 },
  { angleDeg: 120, tiltDeg: 45, spinDeg: 6, turnDeg: 0, aspect: 2 },
])(
  "$angleDeg° at $tiltDeg° of tilt on a $aspect:1 rectangle measures within 1° both ways",
  async (setting) => {
    const scene = aScene({ ...setting, focal35Mm: 22 });
    const { photo } = await importPhoto(
      await floorPhoto(scene).jpeg().toBuffer(),
      tiltFromGravity(gravityOf(scene.camera), 0),
    );
    const marks = await findMarks(photo.jpeg);
    const start = withVee(photo, marks);

    for (const { view } of [
      applyActions(start, { type: "switchFix", on: true }),
      straighten(start, marks, scene.aspect),
    ]) {
      const error = measureAngle(marks, view) - scene.angleDeg;
      expect(Math.abs(error)).toBeLessThan(1);

      // A plain protractor laid on the exported picture agrees.
      const reading = { degrees: 10, text: "" };
      const drawn = renderMeasurement(photo, view, OUT_OF_THE_WAY, reading);
      const laidOn = measureAngle(await findMarks(drawn), plainView(view.size));
      expect(Math.abs(laidOn - scene.angleDeg)).toBeLessThan(1);
    }
  },
);

test("the export has the V and the angle burned in", async () => {
  const size = { width: 600, height: 600 };
  const blank = sharp({ create: { ...size, channels: 3, background: "grey" } });
  const { photo } = await importPhoto(await blank.png().toBuffer());
  const view = plainView(size);
  const vee = initialVee(size);
  const draw = (text) =>
    renderMeasurement(photo, view, vee, { degrees: 90, text });

  const pixels = await sharp(draw("90.0°")).raw().toBuffer();
  const onArm = 3 * (Math.round(vee.vertex.y * 600) * 600 + 400);
  expect(pixels[onArm + 2] - pixels[onArm]).toBeGreaterThan(80);
  expect(Buffer.compare(draw("90.0°"), draw("91.0°"))).not.toBe(0);
});

test("the angle on a panorama is large enough to read when the picture fits a phone", async () => {
  const size = { width: 2048, height: 300 };
  const blank = sharp({ create: { ...size, channels: 3, background: "grey" } });
  const { photo } = await importPhoto(await blank.png().toBuffer());
  const reading = { degrees: 90, text: "90.0°" };
  const drawn = renderMeasurement(
    photo,
    plainView(size),
    initialVee(size),
    reading,
  );
  const grey = await sharp(drawn).greyscale().raw().toBuffer();
  const whiteRows = Array.from({ length: size.height }).filter((_, row) =>
    grey
      .subarray(row * size.width, (row + 1) * size.width)
      .some((value) => value > 250),
  );
  expect((whiteRows.length * 390) / size.width).toBeGreaterThan(6.5);
});

test("the magnifier shows the held point enlarged, in its middle", async () => {
  const scene = aScene();
  const { photo } = await importPhoto(await floorPhoto(scene).png().toBuffer());
  const { width, height } = photo.size;
  const { x, y } = markPoints(scene).vertex;
  const magnifier = magnifierAt(
    { x: x * width, y: y * height },
    plainView(photo.size),
  );
  const drawn = renderJpeg(photo.size, (canvas) =>
    paintMagnifier(canvas, decodeImage(photo.jpeg), magnifier),
  );
  const { vertex, armA } = await findMarks(drawn);
  expect((vertex.x - x) * width).toBeCloseTo(0, -0.5);
  expect((vertex.y - y) * height).toBeCloseTo(-84, -0.5);
  expect(armA.x).toBeNaN();
});
