import sharp from "sharp";
import { tiltFromGravity } from "@/core/geometry/tilt";
import { prepareSkiaPainter } from "@/core/overlay/paint-skia";
import { initialDraft } from "@/features/protractor/domain/draft";
import { initialEditorState } from "@/features/protractor/domain/editor-state";
import { plainView } from "@/features/protractor/domain/photo-view";
import { initialVee, measureAngle } from "@/features/protractor/domain/vee";
import { gravityOf } from "@/testing/floor";
import { aScene, findMarks, floorPhoto } from "@/testing/floor-photos";
import { importPhoto } from "../import-photo";
import { renderMeasurement } from "../paint-photo";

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
      { kind: "camera", tilt: tiltFromGravity(gravityOf(scene.camera), 0) },
    );
    const { corner1, corner2, corner3, corner4, ...vee } = await findMarks(
      photo.jpeg,
    );
    const corners = [corner1, corner3, corner2, corner4];

    for (const topDownMethod of ["tilt", "fourPoint"]) {
      const draft = {
        ...initialDraft(photo.size),
        ...vee,
        topDownMethod,
        corners,
      };
      const { view } = initialEditorState(photo, draft);
      const error = measureAngle(vee, view) - scene.angleDeg;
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
  const { photo } = await importPhoto(await blank.png().toBuffer(), {
    kind: "gallery",
  });
  const view = plainView(size);
  const vee = initialVee(size);
  const draw = (text) =>
    renderMeasurement(photo, view, vee, { degrees: 90, text });

  const pixels = await sharp(draw("90.0°")).raw().toBuffer();
  const onArm = 3 * (Math.round(vee.vertex.y * 600) * 600 + 400);
  expect(pixels[onArm + 2] - pixels[onArm]).toBeGreaterThan(80);
  expect(Buffer.compare(draw("90.0°"), draw("91.0°"))).not.toBe(0);
});
